import MapPin from "lucide-react-native/icons/map-pin";
import { memo, useState } from "react";
import { placeName } from "../../domain/places/place";
import { usePlace } from "../../hooks/places/usePlace";
import { Chip, Chips } from "../ui";
import { PlaceSheet } from "./PlaceSheet";

/** The editor's chip for the day's place. */
export const PlaceField = memo(function PlaceField({ date, locationId }) {
  const place = usePlace(locationId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Chips>
      <Chip
        icon={MapPin}
        title={place ? placeName(place) : "Place"}
        accessibilityHint={place ? "Changes the place" : "Adds a place"}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PlaceSheet date={date} current={place} onClose={() => setIsOpen(false)} />}
    </Chips>
  );
});
