import { StyleSheet, View } from "react-native";
import { useAppearance } from "../../context/appearance";
import { faded, radius, space } from "../../design";
import { Text } from "../ui";

export function PhotoDot({ ink }) {
  return <View style={[styles.dot, { backgroundColor: ink }]} />;
}

export function EventDot({ ink }) {
  return <View style={[styles.dot, styles.hollow, { borderColor: ink }]} />;
}

export function DailiesBar({ ink, share, width = 24 }) {
  return (
    <View style={[styles.bar, { backgroundColor: faded(ink, 0.22), width }]}>
      <View style={[styles.bar, { backgroundColor: ink, width: `${share * 100}%` }]} />
    </View>
  );
}

/** Each day speaks its own marks, so this is for the eye alone. */
export function MarksLegend() {
  const ink = useAppearance().colors.muted;
  const meanings = {
    Photo: <PhotoDot ink={ink} />,
    Event: <EventDot ink={ink} />,
    "Dailies done": <DailiesBar ink={ink} share={0.66} />,
  };
  return (
    <View aria-hidden style={styles.legend}>
      {Object.entries(meanings).map(([meaning, mark]) => (
        <View key={meaning} style={styles.meaning}>
          {mark}
          <Text variant="caption" tone="muted">
            {meaning}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { borderRadius: radius.pill, height: 6, width: 6 },
  hollow: { borderWidth: 1.25 },
  bar: { borderRadius: radius.pill, height: 3 },
  legend: {
    columnGap: space.base,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
  },
  meaning: { alignItems: "center", flexDirection: "row", gap: 6 },
});
