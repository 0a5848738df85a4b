import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { TARGET, space } from "../../design";
import { Meter, Text, Touchable } from "../ui";

/** A `title` over its `detail`, a bar filled to `share`, and a `figure`. It is spoken as `label`. */
export function BarRow({ label, title, detail, share, color, figure, onPress }) {
  const isCrowded = useIsCrowded();
  const bar = <Meter share={share} color={color} style={!isCrowded && styles.fill} />;
  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, isCrowded && styles.overBar]}>
      <View style={isCrowded ? styles.fill : styles.words}>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </View>
      {!isCrowded && bar}
      <Text variant="card" tabular style={styles.figure}>
        {figure}
      </Text>
      {isCrowded && bar}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space.sm, minHeight: TARGET },
  words: { width: "37%" },
  overBar: { flexWrap: "wrap", paddingBottom: space.md },
  fill: { flex: 1 },
  figure: { minWidth: 50, textAlign: "right" },
});
