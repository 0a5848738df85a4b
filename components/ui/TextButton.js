import { StyleSheet } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { TARGET, space } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A few quiet words to press beside a heading, such as "All events" or "Open day ›". */
export function TextButton({ title, icon, style, ...rest }) {
  const lines = useIsCrowded() ? 3 : 1;
  return (
    <Touchable style={[styles.button, style]} {...rest}>
      <Text variant="label" tone="second" numberOfLines={lines} style={styles.title}>
        {title}
      </Text>
      {icon && <Icon glyph={icon} size={16} tone="second" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.xs,
    justifyContent: "flex-end",
    // A full target that takes up only a line's height.
    marginVertical: -space.md,
    maxWidth: "100%",
    minHeight: TARGET,
    minWidth: TARGET,
    paddingVertical: space.md,
  },
  title: { flexShrink: 1 },
});
