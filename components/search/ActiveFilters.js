import Bookmark from "lucide-react-native/icons/bookmark";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import MapPin from "lucide-react-native/icons/map-pin";
import X from "lucide-react-native/icons/x";
import { Chip, Chips } from "../ui";

const ICONS = { bookmarked: Bookmark, place: MapPin, dates: CalendarDays };

export function ActiveFilters({ active, onChange }) {
  if (active.length === 0) return null;
  return (
    <Chips>
      {active.map(({ key, title, color, removal }) => (
        <Chip
          key={key}
          filled
          title={title}
          label={`${title}, remove filter`}
          dot={color}
          icon={ICONS[key]}
          endIcon={X}
          onPress={() => onChange(removal)}
        />
      ))}
    </Chips>
  );
}
