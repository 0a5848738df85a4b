import { TextBox } from "./Field";

/** A text box that narrows a list of names. Its `label` is also its placeholder. */
export function FindBox({ label, ...rest }) {
  return (
    <TextBox
      label={label}
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      {...rest}
    />
  );
}
