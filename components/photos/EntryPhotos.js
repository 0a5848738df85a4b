import Camera from "lucide-react-native/icons/camera";
import Picture from "lucide-react-native/icons/image";
import { memo } from "react";
import { View } from "react-native";
import { themedStyles, usePageWidths } from "../../context/appearance";
import { radius, space } from "../../design";
import { rangeOfDate } from "../../domain/periods";
import { useAddPhotos } from "../../hooks/photos/useAddPhotos";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { photosQuery } from "../../storage/photos";
import { Icon, Meter, Text, TextButton, Touchable } from "../ui";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { squaresAcross } from "./squares";

const TILES = { fewest: 4, about: 88, gap: space.sm };

/** The editor's photos, followed by the two ways to add more. */
export const EntryPhotos = memo(function EntryPhotos({ date }) {
  const styles = useStyles();
  const photos = useLiveQuery(photosQuery(rangeOfDate(date)));
  const { progress, openCamera, openLibrary } = useAddPhotos(date);
  const { side } = squaresAcross(usePageWidths().columnWidth, TILES);
  const source = { side, disabled: progress !== null };

  return (
    <View style={styles.photos}>
      <View style={styles.tiles}>
        {photos?.map((photo) => (
          <PhotoThumbnail key={photo.id} photo={photo} style={{ height: side, width: side }} />
        ))}
        <SourceTile {...source} icon={Camera} title="Camera" onPress={openCamera} />
        <SourceTile {...source} icon={Picture} title="Library" onPress={openLibrary} />
      </View>
      {progress && <Progress {...progress} />}
    </View>
  );
});

function SourceTile({ icon, title, side, ...rest }) {
  return (
    <Touchable
      accessibilityHint="Adds a photo"
      style={[useStyles().source, { minHeight: side, minWidth: side }]}
      {...rest}
    >
      <Icon glyph={icon} tone="second" />
      <Text variant="caption" tone="second" maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Touchable>
  );
}

function Progress({ done, total, stop }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.progress}>
        <Text variant="label" tone="second" tabular aria-live="polite" style={styles.count}>
          Adding photo {done + 1} of {total}
        </Text>
        {done + 1 < total && <TextButton title="Stop" onPress={stop} />}
      </View>
      <Meter label="Adding photos" share={done / total} />
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  photos: { gap: space.sm },
  tiles: { flexDirection: "row", flexWrap: "wrap", gap: TILES.gap },
  source: {
    alignItems: "center",
    borderColor: colors.edge,
    borderRadius: radius.md,
    borderStyle: "dashed",
    borderWidth: 1,
    gap: 2,
    justifyContent: "center",
    padding: 2,
  },
  progress: { alignItems: "center", flexDirection: "row", marginTop: space.xs },
  count: { flex: 1 },
}));
