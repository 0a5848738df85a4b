import { StyleSheet, View } from "react-native";
import { useAppearance } from "../../context/appearance";
import { faded } from "../../design";
import { Icon } from "./Icon";

/** An icon on a soft square: tinted by `color`, or grey without one. */
export function IconTile({ icon, color, size = 40 }) {
  const { colors } = useAppearance();
  const backgroundColor = color ? faded(color, 0.16) : colors.well;
  return (
    <View
      style={[
        styles.tile,
        { backgroundColor, borderRadius: size * 0.28, height: size, width: size },
      ]}
    >
      <Icon glyph={icon} size={size / 2} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: "center", justifyContent: "center" } });
