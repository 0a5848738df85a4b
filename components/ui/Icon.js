import { memo } from "react";
import { StyleSheet } from "react-native";
import { useAppearance } from "../../context/appearance";

/** `glyph` is a Lucide icon, imported from its own file. It is never spoken. */
export const Icon = memo(function Icon({ glyph: Glyph, size = 20, tone = "text", color, filled }) {
  const { colors } = useAppearance();
  const ink = color ?? colors[tone];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={ink}
      fill={filled ? ink : "none"}
      strokeWidth={1.8}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
