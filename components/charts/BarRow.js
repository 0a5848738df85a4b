import { StyleSheet, View, useWindowDimensions } from "react-native";
import { TARGET, space } from "../../design";
import { Meter, Text, Touchable } from "../ui";

/** A `title` over its `detail`, a bar filled to `share`, and a `figure`. It is spoken as `label`. */
export function BarRow({ label, title, detail, share, color, figure, onPress }) {
  const hasLargeText = useWindowDimensions().fontScale > 1.2;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      <View style={hasLargeText ? styles.largeWords : styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      <Meter share={share} color={color} style={styles.bar} />
      <Text variant="card" tabular style={styles.figure}>
        {figure}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space.sm, minHeight: TARGET },
  words: { width: "38%" },
  largeWords: { width: "58%" },
  bar: { flex: 1 },
  figure: { minWidth: 46, textAlign: "right" },
});
