import Bookmark from "lucide-react-native/icons/bookmark";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../../design";
import { rangeOfDate } from "../../domain/periods";
import { placeName } from "../../domain/places/place";
import { openDay, openDays, openEditor } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePlace } from "../../hooks/places/usePlace";
import { entryQuery } from "../../storage/entries";
import { photosQuery } from "../../storage/photos";
import { PhotoThumbnail } from "../photos";
import { TagChips } from "../tags";
import { Card, Chip, Heading, Text, TextButton, Touchable } from "../ui";
import { UnsavedNotice } from "./UnsavedNotice";

const PHOTOS_SHOWN = 3;
const PREVIEW_LINES = 4;
// More than those lines can show on a tablet.
const PREVIEW_LENGTH = 600;

/** What the day holds beyond its rating, or nothing if that is all. */
export function DaySummary({ date }) {
  const entry = useLiveQuery(entryQuery(date));
  return (
    <>
      <UnsavedNotice date={date} />
      {entry && <Holdings {...entry} />}
    </>
  );
}

function Holdings({ date, noteText, photoCount, tagIds, locationId, bookmarked }) {
  const hasChips = tagIds.length > 0 || locationId !== null || bookmarked;
  if (noteText === "" && photoCount === 0 && !hasChips) return null;

  return (
    <Card>
      <Heading
        title="Your entry"
        aside={<TextButton title="Open day" icon={ChevronRight} onPress={() => openDay(date)} />}
      />
      {noteText !== "" && (
        <Touchable
          accessibilityHint="Opens the editor"
          style={styles.preview}
          onPress={() => openEditor(date)}
        >
          <Text tone="second" numberOfLines={PREVIEW_LINES}>
            {noteText.slice(0, PREVIEW_LENGTH)}
          </Text>
        </Touchable>
      )}
      {photoCount > 0 && <PhotoLine date={date} />}
      {hasChips && (
        <TagChips tagIds={tagIds}>
          {locationId && <PlaceChip locationId={locationId} />}
          {bookmarked && (
            <Chip icon={Bookmark} title="Bookmarked" onPress={() => openDays({ bookmarked: 1 })} />
          )}
        </TagChips>
      )}
    </Card>
  );
}

function PhotoLine({ date }) {
  const photos = useLiveQuery(photosQuery(rangeOfDate(date))) ?? [];
  return (
    <View style={styles.photos}>
      {photos.slice(0, PHOTOS_SHOWN).map((photo) => (
        <PhotoThumbnail key={photo.id} photo={photo} style={styles.photo} />
      ))}
      {photos.length > PHOTOS_SHOWN && (
        <Text variant="label" tone="second">
          +{photos.length - PHOTOS_SHOWN}
        </Text>
      )}
    </View>
  );
}

function PlaceChip({ locationId }) {
  const place = usePlace(locationId);
  return (
    place && (
      <Chip icon={MapPin} title={placeName(place)} onPress={() => openDays({ locationId })} />
    )
  );
}

const styles = StyleSheet.create({
  // A single line is still a full target.
  preview: { marginVertical: -space.md, paddingVertical: space.md },
  photos: { alignItems: "center", flexDirection: "row", gap: space.sm, height: 64 },
  photo: { aspectRatio: 1, borderRadius: radius.md, height: "100%" },
});
