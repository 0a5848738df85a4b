import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { TARGET, font, radius, space } from "../../design";
import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A pill led by an `icon` or a coloured `dot`. With `checked` it is a checkbox, filled when on. */
export function Chip({
  title,
  icon,
  iconColor,
  endIcon,
  dot,
  checked,
  filled = checked,
  style,
  ...rest
}) {
  const styles = useStyles();
  const tone = filled ? "onMain" : "text";
  const state = checked === undefined ? null : { role: "checkbox", "aria-checked": checked };
  return (
    <Touchable {...state} style={[styles.chip, filled && styles.filled, style]} {...rest}>
      {dot && <View style={[styles.dot, { backgroundColor: dot }]} />}
      {icon && <Icon glyph={icon} size={16} tone={tone} color={filled ? undefined : iconColor} />}
      <Text tone={tone} numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {endIcon && <Icon glyph={endIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

/** Chips that wrap onto as many lines as they need. */
export function Chips({ style, ...rest }) {
  return <View style={[useStyles().chips, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors }) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderColor: colors.well,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: "row",
    gap: space.sm,
    maxWidth: "100%",
    minHeight: TARGET,
    paddingHorizontal: 14,
  },
  filled: { backgroundColor: colors.main, borderColor: colors.main },
  dot: { borderRadius: radius.pill, height: 8, width: 8 },
  title: { flexShrink: 1, fontFamily: font.medium, fontSize: 14 },
}));
