import { useDateFormats } from "../../context/journal";
import { toDay } from "../../domain/days";
import { timeTextOn, yearsText } from "../../domain/events/words";
import { rangeOfDate } from "../../domain/periods";
import { dotted } from "../../domain/text";
import { openEvent } from "../../hooks/navigation";
import { useOccurrences } from "../../hooks/events/useOccurrences";
import { Row, Rows } from "../ui";
import { CATEGORY_LOOKS } from "./categories";

/** The events that span a day, or nothing if there are none. */
export function DayEvents({ date }) {
  const formats = useDateFormats();
  const day = toDay(date);
  const occurrences = useOccurrences(rangeOfDate(date))?.get(day);
  if (!occurrences) return null;

  function rowOf(occurrence) {
    const { id, category, title, note } = occurrence.event;
    return (
      <Row
        key={`${id} ${occurrence.from}`}
        icon={CATEGORY_LOOKS[category].icon}
        title={title}
        detail={dotted([yearsText(occurrence), note.trim()])}
        detailLines={2}
        value={timeTextOn(occurrence, day, formats)}
        end={null}
        onPress={() => openEvent(id)}
      />
    );
  }

  return (
    <Rows role="group" aria-label="Events">
      {occurrences.map(rowOf)}
    </Rows>
  );
}
