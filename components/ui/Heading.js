import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { Text } from "./Text";

/**
 * The title of a card, or with `spaced` of a part of the page. `aside` stands at the far end: a
 * few words, or a TextButton.
 */
export function Heading({ title, aside, spaced }) {
  return (
    <View style={[styles.heading, spaced && styles.spaced]}>
      <Text variant="section" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      {typeof aside === "string" ? (
        <Text variant="label" tone="second">
          {aside}
        </Text>
      ) : (
        aside
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: "center",
    columnGap: space.sm,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  spaced: { marginBottom: -space.xs, marginTop: space.xs },
  title: { flexShrink: 1 },
});
