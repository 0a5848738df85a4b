import { StyleSheet, View } from "react-native";
import { radius, space } from "../../design";
import { rangeOfDate } from "../../domain/periods";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { photosQuery } from "../../storage/photos";
import { PhotoThumbnail } from "./PhotoThumbnail";

/** A day's photos in pairs. Of an odd number, the first has a row to itself. */
export function DayPhotos({ date }) {
  const photos = useLiveQuery(photosQuery(rangeOfDate(date)));
  if (!photos?.length) return null;

  const rows = [];
  for (let end = photos.length; end > 0; end -= 2) {
    rows.unshift(photos.slice(Math.max(0, end - 2), end));
  }
  return (
    <View style={styles.photos}>
      {rows.map((row) => (
        <View key={row[0].id} style={styles.row}>
          {row.map((photo) => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              style={[styles.photo, row.length === 1 && styles.wide]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: { gap: space.sm },
  row: { flexDirection: "row", gap: space.sm },
  photo: { aspectRatio: 1, borderRadius: radius.lg, flex: 1 },
  wide: { aspectRatio: 3 / 2 },
});
