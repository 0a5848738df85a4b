import { StyleSheet } from "react-native";
import { usePageWidths } from "../../context/appearance";
import { TARGET, faded, radius, space } from "../../design";
import { HABIT_GLYPHS } from "../habits";
import { BelowTheFold, Card, Field, Icon, Touchable } from "../ui";

const ICONS = [...HABIT_GLYPHS];

export function GlyphField({ value, color, onChange }) {
  const width = usePageWidths().cardWidth > 12 * TARGET ? "8.33%" : "16.66%";
  const chosen = { backgroundColor: faded(color, 0.16), borderColor: color };
  return (
    <Field label="Icon">
      <Card role="radiogroup" aria-label="Icon" style={styles.grid}>
        <BelowTheFold>
          {ICONS.map(([icon, { glyph, label }]) => (
            <Touchable
              key={icon}
              role="radio"
              label={label}
              aria-checked={icon === value}
              onPress={() => onChange(icon)}
              style={[styles.choice, { width }, icon === value && chosen]}
            >
              <Icon glyph={glyph} tone="second" color={icon === value ? color : undefined} />
            </Touchable>
          ))}
        </BelowTheFold>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 0, padding: space.sm },
  choice: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: radius.md,
    borderWidth: 1.5,
    height: 48,
    justifyContent: "center",
  },
});
