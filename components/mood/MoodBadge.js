import { StyleSheet, View } from "react-native";
import { moodOf, spokenRating } from "../../constants/moods";
import { useAppearance } from "../../context/appearance";
import { font } from "../../design";
import { Text } from "../ui";

/** A rating on its colour, or a dash on grey. For an average, pass its figure as `text`. */
export function MoodBadge({ rating, text = rating, size = 40 }) {
  const { colors } = useAppearance();
  const { color, ink } = rating ? moodOf(rating) : { color: colors.well, ink: colors.muted };
  const box = {
    backgroundColor: color,
    borderRadius: size * 0.28,
    minHeight: size,
    minWidth: size,
  };
  const figure = {
    color: ink,
    fontSize: Math.max(13, size * 0.42),
    lineHeight: Math.max(18, size * 0.56),
  };
  return (
    <View accessible role="img" aria-label={spokenRating(rating)} style={[styles.badge, box]}>
      <Text style={[styles.figure, figure]}>{rating ? text : "–"}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: "center", justifyContent: "center", paddingHorizontal: 5 },
  figure: { fontFamily: font.bold },
});
