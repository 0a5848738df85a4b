import { Text as NativeText, StyleSheet } from "react-native";
import { themedStyles } from "../../context/appearance";
import { type } from "../../design";

// Big type is already large, and at twice the size a single word would not fit a phone.
const LARGEST_SCALE = { hero: 1.2, display: 1.3, title: 1.5 };

/**
 * `variant` names a face of the type scale. `tone` is "text", "second", "muted", "danger" or
 * "onMain". `tabular` gives every digit one width, for figures that change or line up.
 */
export function Text({ variant = "body", tone = "text", centered, tabular, style, ...rest }) {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_SCALE[variant] ?? 2}
      style={[
        styles[variant],
        tones[tone],
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  ...type,
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});

const useTones = themedStyles(({ colors }) => ({
  text: { color: colors.text },
  second: { color: colors.second },
  muted: { color: colors.muted },
  danger: { color: colors.danger },
  onMain: { color: colors.onMain },
}));
