// Each takes the `filters`, and calls `onChange` with those that change. The rest is its Sheet's.
import MapPin from "lucide-react-native/icons/map-pin";
import Tag from "lucide-react-native/icons/tag";
import { StyleSheet } from "react-native";
import { MOODS, ratingText, spokenRating } from "../../constants/moods";
import { useSetting, useToday } from "../../context/journal";
import { space } from "../../design";
import { toggled } from "../../domain/lists";
import { placeName } from "../../domain/places/place";
import { spansAround } from "../../domain/search/spans";
import { Chip, Chips, DateRow, EmptyNotice, Rows, Sheet } from "../ui";
import { ChipSheet } from "./ChipSheet";

export function TagFilterSheet({ filters: { tagIds }, tags, onChange, ...sheet }) {
  const chips = tags.map(({ id, name, color }) => ({
    id,
    title: name,
    dot: color,
    checked: tagIds.includes(id),
    onPress: () => onChange({ tagIds: toggled(tagIds, id) }),
  }));
  return (
    <ChipSheet {...sheet} chips={chips} finder="Find a tag">
      <EmptyNotice
        icon={Tag}
        title="No tags yet"
        message="Tag a day as you write, and find it by that tag here."
      />
    </ChipSheet>
  );
}

export function PlaceFilterSheet({ filters: { locationId }, locations, onChange, ...sheet }) {
  const chips = locations.map((place) => ({
    id: place.id,
    title: placeName(place),
    icon: MapPin,
    checked: place.id === locationId,
    onPress: () => onChange({ locationId: place.id === locationId ? null : place.id }),
  }));
  return (
    <ChipSheet {...sheet} chips={chips} finder="Find a place">
      <EmptyNotice
        icon={MapPin}
        title="No places yet"
        message="Give a day a place as you write, and find it by that place here."
      />
    </ChipSheet>
  );
}

export function RatingFilterSheet({ filters: { ratings }, onChange, ...sheet }) {
  const chips = MOODS.map(({ rating, color }) => ({
    id: rating,
    title: ratingText(rating),
    label: spokenRating(rating),
    dot: color,
    style: styles.half,
    checked: ratings.includes(rating),
    onPress: () => onChange({ ratings: toggled(ratings, rating) }),
  }));
  return <ChipSheet {...sheet} chips={chips} />;
}

export function DatesFilterSheet({ filters: { from, to }, onChange, ...sheet }) {
  const today = useToday();
  return (
    <Sheet {...sheet}>
      <Chips>
        {spansAround(today, useSetting("weekStart")).map(({ title, ...span }) => {
          const checked = span.from === from && span.to === to;
          const choose = () => onChange(checked ? { from: null, to: null } : span);
          return <Chip key={title} title={title} checked={checked} onPress={choose} />;
        })}
      </Chips>
      <Rows>
        <DateRow
          title="From"
          value={from}
          suggested={to ?? today}
          latest={to ?? undefined}
          emptyText="Any day"
          clearTitle="Any day"
          onChange={(date) => onChange({ from: date })}
        />
        <DateRow
          title="Until"
          value={to}
          suggested={from > today ? from : today}
          earliest={from ?? undefined}
          emptyText="Any day"
          clearTitle="Any day"
          onChange={(date) => onChange({ to: date })}
        />
      </Rows>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, minWidth: "47%", paddingRight: space.xs },
});
