import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { averageText } from "../../domain/figures";
import { counted } from "../../domain/text";
import { MoodBadge } from "../mood";
import { Text } from "../ui";

/** How many days were found, and their average mood with the number of days it rests on. */
export function ResultsSummary({ total, ratedDays, average }) {
  const count = counted(total, "day");
  const basis = `over ${counted(ratedDays, "rated day")}`;
  const mood = ratedDays > 0 ? `average mood ${averageText(average)} ${basis}` : "none rated";
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={`${count}, ${mood}`}
      style={styles.summary}
    >
      <Text variant="title">{count}</Text>
      {ratedDays > 0 && (
        <View aria-hidden style={styles.mood}>
          <View style={styles.words}>
            <Text variant="label" tone="second">
              Average mood
            </Text>
            <Text variant="caption" tone="muted">
              {basis}
            </Text>
          </View>
          <MoodBadge rating={average} text={averageText(average)} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    alignItems: "center",
    columnGap: space.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    minHeight: 48,
  },
  mood: { alignItems: "center", flexDirection: "row", flexShrink: 1, gap: space.sm },
  words: { alignItems: "flex-end", flexShrink: 1 },
});
