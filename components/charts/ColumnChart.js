import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { font, space } from "../../design";
import { Text, Touchable } from "../ui";

/**
 * Upright bars that can be pressed. A column is `{ key, share, color, figure, name, spoken }`:
 * `share` of the height from 0 to 1, its `figure` above and its `name` below. It may be `disabled`.
 */
export function ColumnChart({ label, columns, height = 64, chosenKey, onPress }) {
  const styles = useStyles();
  const isCrowded = columns.length > 10;
  return (
    <View role="group" aria-label={label} style={[styles.chart, { minHeight: height + 36 }]}>
      {columns.map((column) => {
        const isChosen = column.key === chosenKey;
        const words = {
          variant: "tab",
          tone: isChosen ? "text" : "muted",
          centered: true,
          maxFontSizeMultiplier: 1.2,
          style: [styles.word, isCrowded && styles.small, isChosen && styles.chosen],
        };
        const bar = column.share > 0 && {
          backgroundColor: column.color,
          height: Math.max(4, column.share * height),
        };
        return (
          <Touchable
            key={column.key}
            label={column.spoken}
            aria-disabled={column.disabled}
            onPress={() => column.disabled || onPress(column)}
            style={styles.column}
          >
            <Text {...words}>{column.figure}</Text>
            <View style={[styles.bar, isCrowded && styles.narrow, bar]} />
            <Text {...words}>{column.name}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  chart: { flexDirection: "row", justifyContent: "center", marginHorizontal: -3 },
  column: { flex: 1, gap: space.xs, justifyContent: "flex-end", maxWidth: 104 },
  bar: { backgroundColor: colors.well, borderRadius: 6, height: 3, marginHorizontal: 3 },
  narrow: { marginHorizontal: 2 },
  word: { fontFamily: font.regular, marginHorizontal: -space.sm },
  small: { fontSize: 10 },
  chosen: { fontFamily: font.bold },
}));
