import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { radius, space } from "../../design";
import { Touchable } from "./Touchable";

/** A soft box. With `onPress`, all of it is one button. */
export function Card({ style, ...rest }) {
  const styles = useStyles();
  const Box = rest.onPress ? Touchable : View;
  return <Box style={[styles.card, style]} {...rest} />;
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.cardEdge,
    borderRadius: radius.xl,
    borderWidth: 1,
    gap: space.md,
    padding: space.base,
  },
}));
