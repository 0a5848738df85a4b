import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { TARGET, space } from "../../design";
import { BackButton } from "./BackButton";
import { Text } from "./Text";

/** A tab's big title, or with `back` a pushed screen's smaller one. Children are its buttons. */
export function PageHeader({ title, subtitle, back, onBack, children }) {
  // In large text, a title between buttons would break mid-word.
  const goesUnder = useIsCrowded() && Boolean(back && children);
  const titles = (
    <View>
      {title ? (
        <Text variant={back ? "section" : "title"} role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      {subtitle && back ? (
        <Text variant="caption" tone="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View>
      <View style={styles.header}>
        {back && <BackButton onPress={onBack} style={styles.back} />}
        <View style={styles.titles}>{!goesUnder && titles}</View>
        {children}
      </View>
      {goesUnder && <View style={styles.under}>{titles}</View>}
      {subtitle && !back ? (
        <Text variant="label" tone="second" style={styles.tabSubtitle}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: space.sm, minHeight: TARGET },
  back: { marginRight: space.xs },
  titles: { flex: 1 },
  under: { marginTop: space.sm },
  // It hangs below the line, so that titles and buttons hold still from tab to tab.
  tabSubtitle: { marginTop: -space.xs, pointerEvents: "none" },
});
