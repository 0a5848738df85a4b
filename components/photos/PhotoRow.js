import { View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { radius, space } from "../../design";
import { counted } from "../../domain/text";
import { Text } from "../ui";
import { PhotoThumbnail } from "./PhotoThumbnail";

/** A day's first photos, sharing the room that `style` gives them, and a count of the rest. */
export function PhotoRow({ photos, most, style }) {
  const styles = useStyles();
  const others = photos.length - most;
  return (
    <View style={[styles.row, style]}>
      {photos.slice(0, most).map((photo, column) => (
        <PhotoThumbnail key={column} photo={photo} style={styles.photo} />
      ))}
      {others > 0 && (
        <View accessible role="img" aria-label={counted(others, "more photo")} style={styles.more}>
          <Text variant="label">+{others}</Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: "row", gap: space.sm },
  photo: { flex: 1, height: "100%" },
  more: {
    backgroundColor: colors.card,
    borderRadius: radius.pill,
    paddingHorizontal: 6,
    pointerEvents: "none",
    position: "absolute",
    right: space.xs,
    top: space.xs,
  },
}));
