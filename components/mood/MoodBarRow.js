import { StyleSheet, View } from "react-native";
import { moodOf } from "../../constants/moods";
import { TARGET, space } from "../../design";
import { averageText } from "../../domain/figures";
import { counted } from "../../domain/text";
import { Meter, Text, Touchable } from "../ui";

/** An average mood as a bar, with the number of days it rests on. Pressing it opens those days. */
export function MoodBarRow({ title, average, days, onPress }) {
  return (
    <Touchable
      label={`${title}, average ${averageText(average)} over ${counted(days, "day")}`}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {counted(days, "day")}
        </Text>
      </View>
      <Meter share={average / 10} color={moodOf(average).color} style={styles.bar} />
      <Text variant="card" tabular style={styles.average}>
        {averageText(average)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space.sm, minHeight: TARGET },
  words: { flex: 2 },
  bar: { flex: 3 },
  average: { minWidth: 36, textAlign: "right" },
});
