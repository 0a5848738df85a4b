import { usePlace } from "../../hooks/usePlace";
import { openDays } from "../../hooks/navigation";
import { Rows } from "../ui";
import { PlaceRow } from "./PlaceRow";

export function PlaceCard({ locationId }) {
  const place = usePlace(locationId);
  if (!place) return null;
  return (
    <Rows>
      <PlaceRow place={place} onPress={() => openDays({ locationId })} />
    </Rows>
  );
}
