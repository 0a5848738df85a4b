import { useDateFormats, useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { howFarText, whenText, yearsText } from "../../domain/events/words";
import { dotted } from "../../domain/text";
import { openEvent } from "../../hooks/navigation";
import { IconTile, Row } from "../ui";
import { CATEGORY_LOOKS } from "./categories";

/** An occurrence in a list that spans many days. */
export function OccurrenceRow({ occurrence }) {
  const formats = useDateFormats();
  const today = toDay(useToday());
  const { id, title, category, recurrence } = occurrence.event;
  const rhythm = yearsText(occurrence) ?? (recurrence !== "none" && recurrence);
  return (
    <Row
      lead={<IconTile icon={CATEGORY_LOOKS[category].icon} />}
      title={title}
      detail={dotted([whenText(occurrence, today, formats), rhythm])}
      value={howFarText(occurrence, today)}
      end={null}
      onPress={() => openEvent(id)}
    />
  );
}
