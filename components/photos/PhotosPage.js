import { FlashList } from "@shopify/flash-list";
import Images from "lucide-react-native/icons/images";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { usePageWidths } from "../../context/appearance";
import { useDateFormats, useToday } from "../../context/journal";
import { ON_PHOTO, radius, space } from "../../design";
import { albumRows } from "../../domain/photos/album";
import { counted } from "../../domain/text";
import { openEditor } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { albumQuery } from "../../storage/photos";
import { Button, EmptyNotice, Heading, Page, PageHeader, Text, useColumnPadding } from "../ui";
import { PhotoThumbnail } from "./PhotoThumbnail";
import { squaresAcross } from "./squares";

const TILES = { fewest: 3, about: 130, gap: space.xs };

export function PhotosPage() {
  const photos = useLiveQuery(albumQuery);
  const today = useToday();
  const hasPhotos = photos?.length > 0;
  const header = (
    <PageHeader back title="Photos" subtitle={hasPhotos && counted(photos.length, "photo")} />
  );

  return (
    <Page header={header} scrolls={!hasPhotos}>
      {hasPhotos && <Album photos={photos} />}
      {photos?.length === 0 && (
        <EmptyNotice
          icon={Images}
          title="No photos yet"
          message="The photos that you add to your days gather here, newest first."
        >
          <Button title="Open today’s entry" onPress={() => openEditor(today)} />
        </EmptyNotice>
      )}
    </Page>
  );
}

function Album({ photos }) {
  const formats = useDateFormats();
  const { columns, side } = squaresAcross(usePageWidths().columnWidth, TILES);
  const rows = useMemo(() => albumRows(photos, columns), [photos, columns]);

  const drawRow = ({ item: { type, date, count, start, end } }) =>
    type === "month" ? (
      <View style={styles.month}>
        <Heading title={formats.monthAndYear(date)} aside={counted(count, "photo")} />
      </View>
    ) : (
      <AlbumRow photos={photos.slice(start, end)} before={photos[start - 1]} side={side} />
    );

  return (
    <FlashList
      role="group"
      aria-label="Album"
      data={rows}
      renderItem={drawRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={useColumnPadding()}
    />
  );
}

/** Each day's first photo bears its date. Keys are columns, so a recycled row keeps its views. */
function AlbumRow({ photos, before, side }) {
  const formats = useDateFormats();
  return (
    <View style={styles.row}>
      {photos.map((photo, column) => (
        <PhotoThumbnail
          key={column}
          photo={photo}
          style={[styles.photo, { height: side, width: side }]}
        >
          {photo.entryDate !== (photos[column - 1] ?? before)?.entryDate && (
            <View style={styles.date}>
              <Text
                variant="tab"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                style={styles.dateText}
              >
                {formats.short(photo.entryDate)}
              </Text>
            </View>
          )}
        </PhotoThumbnail>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  month: { paddingBottom: space.sm, paddingTop: space.md },
  row: { flexDirection: "row", gap: TILES.gap, paddingBottom: TILES.gap },
  photo: { alignItems: "flex-start", borderRadius: radius.sm, padding: 6 },
  date: {
    backgroundColor: ON_PHOTO.ground,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
  dateText: { color: ON_PHOTO.ink },
});
