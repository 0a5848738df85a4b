import { router } from "expo-router";
import MapPin from "lucide-react-native/icons/map-pin";
import { useToday } from "../../context/journal";
import { usesText } from "../../domain/entries/words";
import { placesMatching } from "../../domain/places/place";
import { counted } from "../../domain/text";
import { openEditor } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { placeUsesQuery } from "../../storage/locations";
import { Button, EmptyNotice, Page, PageHeader, SearchableRows } from "../ui";
import { PlaceRow } from "./PlaceRow";

const rowOf = (place) => (
  <PlaceRow
    key={place.id}
    place={place}
    detail={usesText(place.days)}
    onPress={() => router.navigate(`/place/${place.id}`)}
  />
);

export function PlacesPage() {
  const today = useToday();
  const places = useLiveQuery(placeUsesQuery);
  const hasPlaces = places?.length > 0;
  const count = hasPlaces && counted(places.length, "place");

  return (
    <Page header={<PageHeader back title="Manage places" subtitle={count} />}>
      {hasPlaces && (
        <SearchableRows noun="place" items={places} matching={placesMatching} rowOf={rowOf} />
      )}
      {places?.length === 0 && (
        <EmptyNotice
          icon={MapPin}
          title="No places yet"
          message="Places that you add to an entry appear here, to rename or delete."
        >
          <Button title="Open today’s entry" onPress={() => openEditor(today)} />
        </EmptyNotice>
      )}
    </Page>
  );
}
