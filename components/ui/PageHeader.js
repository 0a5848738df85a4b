import { StyleSheet, View, useWindowDimensions } from "react-native";
import { TARGET, space } from "../../design";
import { BackButton } from "./BackButton";
import { Text } from "./Text";

// From this size of text, a title between buttons would break mid-word. It goes under them.
const CROWDING_SCALE = 1.5;

/** A tab's big title, or with `back` a pushed screen's smaller one. Children are its buttons. */
export function PageHeader({ title, subtitle, back, onBack, children }) {
  const { fontScale } = useWindowDimensions();
  const isCrowded = Boolean(back && children) && fontScale >= CROWDING_SCALE;
  const titles = (
    <View>
      {title ? (
        <Text variant={back ? "section" : "title"} role="heading" aria-level={1} numberOfLines={2}>
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant={back ? "caption" : "label"} tone={back ? "muted" : "second"}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  return (
    <View>
      <View style={styles.header}>
        {back && <BackButton onPress={onBack} style={styles.back} />}
        <View style={styles.titles}>{!isCrowded && titles}</View>
        {children}
      </View>
      {isCrowded && titles}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", gap: space.sm, minHeight: TARGET },
  back: { marginRight: space.xs },
  titles: { flex: 1 },
});
