import { View } from "react-native";
import { ACCENTS } from "../../constants/accents";
import { themedStyles, usePageWidths } from "../../context/appearance";
import { TARGET, radius } from "../../design";
import { Field } from "./Field";
import { Touchable } from "./Touchable";

const CHOICES = Object.entries(ACCENTS);

/** Picks the colour of a habit or a tag, in one line or in two even ones. */
export function AccentField({ value, onChange }) {
  const styles = useStyles();
  const fitsOneLine = usePageWidths().columnWidth >= CHOICES.length * TARGET - 2;
  const width = `${(fitsOneLine ? 100 : 200) / CHOICES.length}%`;
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.choices}>
        {CHOICES.map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            label={name}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.choice, { width }]}
          >
            <View style={[styles.ring, color === value && styles.chosen]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  choices: { flexDirection: "row", flexWrap: "wrap", marginHorizontal: -1 },
  choice: { alignItems: "center", height: TARGET, justifyContent: "center" },
  ring: { borderColor: "transparent", borderRadius: radius.pill, borderWidth: 2, padding: 3 },
  chosen: { borderColor: colors.text },
  swatch: { borderRadius: radius.pill, height: 30, width: 30 },
}));
