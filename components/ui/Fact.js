import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** A row that is there to be read: a title, and a sentence or two. */
export function Fact({ icon, title, children }) {
  return (
    <View style={styles.fact}>
      <Icon glyph={icon} tone="second" />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text tone="second">{children}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: "row", gap: space.md, paddingVertical: 14 },
  words: { flex: 1, marginTop: -1 },
});
