import { coordinatesText } from "../../domain/places/place";
import { openDays } from "../../hooks/navigation";
import { usePlace } from "../../hooks/places/usePlace";
import { MapCard } from "./MapCard";
import { PlaceRow } from "./PlaceRow";

/** A day's place, which leads to the other days spent there. */
export function PlaceCard({ locationId }) {
  const place = usePlace(locationId);
  if (!place) return null;
  return (
    <MapCard place={place}>
      <PlaceRow
        place={place}
        detail={place.name && !place.manual && coordinatesText(place)}
        accessibilityHint="Lists the days at this place"
        onPress={() => openDays({ locationId })}
      />
    </MapCard>
  );
}
