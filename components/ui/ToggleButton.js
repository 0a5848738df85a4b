import { themedStyles } from "../../context/appearance";
import { radius } from "../../design";
import { RoundButton } from "./RoundButton";

/** An icon that stays pressed. A `bare` one is then inverted, and any other has its icon filled. */
export function ToggleButton({ isOn, bare, ...rest }) {
  const styles = useStyles();
  return (
    <RoundButton
      // A phone speaks the first, and a browser the second.
      accessibilityState={{ selected: isOn }}
      aria-pressed={isOn}
      bare={bare}
      filled={isOn && !bare}
      tone={isOn && bare ? "onMain" : "text"}
      style={isOn && bare && styles.inverted}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  inverted: {
    backgroundColor: colors.main,
    borderColor: colors.card,
    borderRadius: radius.lg,
    borderWidth: 4,
  },
}));
