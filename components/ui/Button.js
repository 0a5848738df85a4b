import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { TARGET, faded, radius, space } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const TONES = {
  main: "onMain",
  second: "text",
  quiet: "second",
  danger: "onMain",
  quietDanger: "danger",
  waiting: "text",
};

/** `kind` is a key of TONES. `shape` is "pill" in a page's header, and "tall" at its foot. */
export function Button({ title, icon, kind = "main", shape, style, ...rest }) {
  const styles = useStyles();
  // Faded, a strong ground turns muddy and swallows its words.
  const look = rest.disabled && TONES[kind] === "onMain" ? "waiting" : kind;
  return (
    <Touchable style={[styles.button, styles[look], styles[shape], style]} {...rest}>
      {icon && <Icon glyph={icon} size={18} tone={TONES[look]} />}
      <Text variant="strong" tone={TONES[look]} centered style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side at equal widths. They stack when large text leaves no room. */
export function ButtonPair({ children }) {
  const styles = useStyles();
  return (
    <View style={styles.pair}>
      <View style={styles.half}>{children[0]}</View>
      <View style={styles.half}>{children[1]}</View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    borderRadius: radius.md,
    flexDirection: "row",
    gap: space.sm,
    justifyContent: "center",
    minHeight: TARGET,
    paddingHorizontal: space.base,
    paddingVertical: space.xs,
  },
  title: { flexShrink: 1 },
  main: { backgroundColor: colors.main },
  second: { backgroundColor: colors.well },
  danger: { backgroundColor: colors.danger },
  waiting: { backgroundColor: faded(colors.text, 0.2) },
  pill: { borderRadius: radius.pill, paddingHorizontal: space.lg },
  tall: { minHeight: 52 },
  pair: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  half: { flexGrow: 1, maxWidth: "100%", minWidth: "47%" },
}));
