import Bookmark from "lucide-react-native/icons/bookmark";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import MapPin from "lucide-react-native/icons/map-pin";
import { placeName } from "../../domain/places/place";
import { openDay, openDays, openEditor } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { entryQuery } from "../../storage/entries";
import { locationsQuery } from "../../storage/locations";
import { DayPhotos } from "../photos";
import { TagChips } from "../tags";
import { Card, Chip, Heading, Text, TextButton, Touchable } from "../ui";
import { UnsavedNotice } from "./UnsavedNotice";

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
          hitSlop={11}
          onPress={() => openEditor(date)}
        >
          <Text tone="second" numberOfLines={PREVIEW_LINES}>
            {noteText.slice(0, PREVIEW_LENGTH)}
          </Text>
        </Touchable>
      )}
      {photoCount > 0 && <DayPhotos date={date} />}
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

function PlaceChip({ locationId }) {
  const place = useLiveQuery(locationsQuery)?.find(({ id }) => id === locationId);
  return (
    place && (
      <Chip icon={MapPin} title={placeName(place)} onPress={() => openDays({ locationId })} />
    )
  );
}
