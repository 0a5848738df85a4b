import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { radius } from "../../design";

/** A bar filled to `share`, from 0 to 1. With a `label` it is spoken, as progress. */
export function Meter({ share, color, label, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  const spoken = label && {
    accessible: true,
    role: "progressbar",
    "aria-label": label,
    "aria-valuemin": 0,
    "aria-valuemax": 100,
    "aria-valuenow": percent,
  };
  return (
    <View {...spoken} style={[styles.track, style]}>
      <View style={[styles.fill, { width: `${percent}%` }, color && { backgroundColor: color }]} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  track: { backgroundColor: colors.well, borderRadius: radius.pill, height: 8, width: "100%" },
  fill: { backgroundColor: colors.main, borderRadius: radius.pill, height: "100%" },
}));
