import CalendarDays from "lucide-react-native/icons/calendar-days";
import Trash from "lucide-react-native/icons/trash";
import { coordinatesText } from "../../domain/places/place";
import { counted } from "../../domain/text";
import { openDays } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePlaceForm } from "../../hooks/places/usePlaceForm";
import { useRouteRecord } from "../../hooks/useRouteRecord";
import { placeUsesQuery } from "../../storage/locations";
import { FormPage, NotFoundPage, Row, Rows, TextField } from "../ui";
import { MapCard } from "./MapCard";
import { PlaceRow } from "./PlaceRow";

export function PlacePage() {
  const places = useLiveQuery(placeUsesQuery);
  const place = useRouteRecord(places);
  if (!place) return place === null && <NotFoundPage />;
  return <PlaceForm place={place} places={places} />;
}

function PlaceForm({ place, places }) {
  const { scrollRef, field, submit, erase } = usePlaceForm(place, places);

  return (
    <FormPage title="Edit place" scrollRef={scrollRef} onSave={submit}>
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
    </FormPage>
  );
}
