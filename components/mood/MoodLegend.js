import { StyleSheet, View } from "react-native";
import { MOODS } from "../../constants/moods";
import { Text } from "../ui";

export function MoodLegend() {
  return (
    <View
      accessible
      role="img"
      aria-label="Colours run from red for 1 to green for 10"
      style={styles.legend}
    >
      <Text variant="caption" tone="muted">
        1{" "}
      </Text>
      {MOODS.map(({ color }) => (
        <View key={color} style={[styles.swatch, { backgroundColor: color }]} />
      ))}
      <Text variant="caption" tone="muted">
        {" "}
        10
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: "center", flexDirection: "row", gap: 3, justifyContent: "center" },
  swatch: { borderRadius: 3, height: 8, width: 13 },
});
