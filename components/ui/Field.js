import { TextInput, View } from "react-native";
import { themedStyles, useAppearance } from "../../context/appearance";
import { font, radius, space } from "../../design";
import { Text } from "./Text";

/** A control under its label, with its error beside it. */
export function Field({ label, error, onLayout, children }) {
  const styles = useStyles();
  return (
    <View style={styles.field} onLayout={onLayout}>
      {label && (
        <Text variant="label" tone="second">
          {label}
        </Text>
      )}
      {children}
      {error && (
        <Text variant="label" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
    </View>
  );
}

/** A bare text box, spoken as `label`. Inside a sheet, pass `as={BottomSheetTextInput}`. */
export function TextBox({ as: Input = TextInput, label, invalid, onChange, style, ...rest }) {
  const styles = useStyles();
  const { colors, scheme } = useAppearance();
  return (
    <Input
      aria-label={label}
      aria-invalid={invalid}
      cursorColor={colors.text}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      onChangeText={onChange}
      placeholderTextColor={colors.muted}
      // iOS lifts a box of several lines above the keyboard only if it does not scroll by itself.
      scrollEnabled={!rest.multiline}
      selectionHandleColor={colors.text}
      style={[styles.box, rest.multiline && styles.multiline, invalid && styles.invalid, style]}
      {...rest}
    />
  );
}

export function TextField({ label, error, onLayout, ...rest }) {
  return (
    <Field label={label} error={error} onLayout={onLayout}>
      <TextBox label={label} invalid={Boolean(error)} {...rest} />
    </Field>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.sm, paddingTop: space.xs },
  box: {
    backgroundColor: colors.card,
    borderColor: colors.edge,
    borderRadius: radius.md,
    borderWidth: 1,
    color: colors.text,
    fontFamily: font.regular,
    fontSize: 16,
    minHeight: 48,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  multiline: { minHeight: 96, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger },
}));
