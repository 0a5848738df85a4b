import MapPin from "lucide-react-native/icons/map-pin";
import { useState } from "react";
import { placeName } from "../../domain/places/place";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePlace } from "../../hooks/usePlace";
import { entryQuery } from "../../storage/entries";
import { Chip, Chips } from "../ui";
import { PlaceSheet } from "./PlaceSheet";

/** The editor's chip for the day's place. */
export function PlaceField({ date }) {
  const place = usePlace(useLiveQuery(entryQuery(date))?.locationId);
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
}
