import { themedStyles } from "../../context/appearance";
import { TARGET, radius } from "../../design";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** An icon to press, spoken as `label`. `bare` leaves out the disc behind it. */
export function RoundButton({ icon, label, bare, tone, filled, style, ...rest }) {
  const styles = useStyles();
  if (!label) throw new Error("A round button needs a label.");
  return (
    <Touchable label={label} style={[styles.button, !bare && styles.disc, style]} {...rest}>
      <Icon glyph={icon} tone={tone} filled={filled} />
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  button: {
    alignItems: "center",
    borderRadius: radius.pill,
    height: TARGET,
    justifyContent: "center",
    width: TARGET,
  },
  disc: { backgroundColor: colors.card, borderColor: colors.cardEdge, borderWidth: 1 },
}));
