import { useLocalSearchParams } from "expo-router";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Trash from "lucide-react-native/icons/trash";
import { coordinatesText } from "../../domain/places/place";
import { counted } from "../../domain/text";
import { openDays } from "../../hooks/navigation";
import { useLastRead } from "../../hooks/useLastRead";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePlaceForm } from "../../hooks/usePlaceForm";
import { placeUsesQuery } from "../../storage/locations";
import { Button, NotFoundPage, Page, PageHeader, Row, Rows, TextField } from "../ui";
import { MapCard } from "./MapCard";
import { PlaceRow } from "./PlaceRow";

export function PlacePage() {
  const { id } = useLocalSearchParams();
  const places = useLiveQuery(placeUsesQuery);
  // One that was just merged or deleted stays drawn while its page slides away.
  const place = useLastRead(places?.find((one) => one.id === id));
  if (!place) return places && <NotFoundPage />;
  return <PlaceForm place={place} places={places} />;
}

function PlaceForm({ place, places }) {
  const { scrollRef, field, submit, erase } = usePlaceForm(place, places);
  const header = (
    <PageHeader back title="Edit place">
      <Button shape="pill" title="Save" onPress={submit} />
    </PageHeader>
  );

  return (
    <Page header={header} scrollRef={scrollRef}>
      <TextField label="Name" autoCapitalize="words" enterKeyHint="done" {...field("name")} />
      {!place.manual && (
        <MapCard place={place}>
          <PlaceRow place={place} title={coordinatesText(place)} />
        </MapCard>
      )}
      <Rows>
        {place.days > 0 && (
          <Row
            icon={CalendarDays}
            title="Days at this place"
            value={counted(place.days, "day")}
            onPress={() => openDays({ locationId: place.id })}
          />
        )}
        <Row danger icon={Trash} title="Delete place" end={null} onPress={erase} />
      </Rows>
    </Page>
  );
}
