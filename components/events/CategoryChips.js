import { EVENT_CATEGORIES } from "../../domain/events/schema";
import { Chip } from "../ui";
import { CATEGORY_LOOKS } from "./categories";

/** One of the six categories, named as "one" or as "many". Put them in a radio group. */
export function CategoryChips({ wording, value, onChange }) {
  return EVENT_CATEGORIES.map((category) => (
    <Chip
      key={category}
      icon={CATEGORY_LOOKS[category].icon}
      title={CATEGORY_LOOKS[category][wording]}
      role="radio"
      checked={category === value}
      onPress={() => onChange(category)}
    />
  ));
}
