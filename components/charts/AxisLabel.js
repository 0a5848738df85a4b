import { Text } from "react-native-svg";
import { useAppearance } from "../../context/appearance";
import { font } from "../../design";

/** Small muted text inside a drawing. `y` is its baseline, and `anchor` its side at `x`. */
export function AxisLabel({ x, y, anchor = "middle", children }) {
  const { colors } = useAppearance();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors.muted}
      fontFamily={font.regular}
      fontSize={11}
    >
      {children}
    </Text>
  );
}
