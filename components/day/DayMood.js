import { StyleSheet, View } from "react-native";
import { MOODS, moodOf, spokenRating } from "../../constants/moods";
import { faded, radius, space } from "../../design";
import { Text } from "../ui";

/** The page's one large figure, on the day's own colour. */
export function DayMood({ rating }) {
  const { color, ink, word } = moodOf(rating);
  return (
    <View
      accessible
      role="img"
      aria-label={spokenRating(rating)}
      style={[styles.mood, { backgroundColor: color }]}
    >
      <Text variant="hero" style={{ color: ink }}>
        {rating}
      </Text>
      <View style={styles.words}>
        <Text variant="title" style={{ color: ink }}>
          {word}
        </Text>
        <View style={styles.scale}>
          {MOODS.map((step) => (
            <View
              key={step.rating}
              style={[
                styles.step,
                { backgroundColor: faded(ink, step.rating <= rating ? 0.85 : 0.18) },
              ]}
            />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mood: {
    alignItems: "center",
    borderRadius: radius.xl,
    columnGap: space.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: space.lg,
    paddingVertical: space.base,
  },
  words: { flexGrow: 1, gap: space.sm, maxWidth: "100%", paddingBottom: space.xs },
  scale: { flexDirection: "row", gap: space.xs },
  step: { borderRadius: radius.pill, flex: 1, height: 5 },
});
