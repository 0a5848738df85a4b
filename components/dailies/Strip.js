import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useAppearance } from "../../context/appearance";
import { faded, space } from "../../design";
import { LOOK_WORDS } from "../../domain/habits/words";
import { roundedRect } from "../charts";
import { Text } from "../ui";

const GAP = 3;

/** A bar a day. Each look has its own shape, so colour is never the only sign. */
export function Strip({ standings, color, width, height = 24 }) {
  const { colors } = useAppearance();
  const step = (width + GAP) / standings.length;
  const barWidth = step - GAP;
  const ringWidth = Math.min(barWidth, 9) - 1;
  const bar = roundedRect(barWidth, height, 3);
  const outline = roundedRect(barWidth - 1, height - 1, 3);
  const dash = roundedRect(barWidth, 3, 1.5);
  const ring = roundedRect(ringWidth, ringWidth, ringWidth);
  const paths = { grey: "", filled: "", outlined: "" };

  standings.forEach(({ look, count, target }, index) => {
    const x = index * step;
    if (look === "done") paths.filled += bar(x, 0);
    if (look === "missed" || look === "partly") paths.grey += bar(x, 0);
    if (look === "rest") paths.grey += dash(x, (height - 3) / 2);
    if (look === "open") paths.outlined += outline(x + 0.5, 0.5);
    if (look === "skipped")
      paths.outlined += ring(x + (barWidth - ringWidth) / 2, (height - ringWidth) / 2);
    if (look === "partly") {
      const level = height * Math.min(0.75, Math.max(0.2, count / target));
      paths.filled += roundedRect(barWidth, level, 3)(x, height - level);
    }
  });

  return (
    <Svg aria-hidden width={width} height={height}>
      <Path d={paths.grey} fill={faded(colors.edge, 0.3)} />
      <Path d={paths.filled} fill={color} />
      <Path d={paths.outlined} fill="none" stroke={color} strokeWidth={1} />
    </Svg>
  );
}

export function StripLegend() {
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={styles.legend}>
      {["done", "partly", "missed", "skipped", "rest"].map((look) => (
        <View key={look} style={styles.key}>
          <Strip
            standings={[{ look, count: 1, target: 2 }]}
            color={colors.second}
            width={8}
            height={14}
          />
          <Text variant="caption" tone="muted">
            {LOOK_WORDS[look]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    columnGap: space.md,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    rowGap: space.xs,
  },
  key: { alignItems: "center", flexDirection: "row", gap: space.xs },
});
