import Plus from "lucide-react-native/icons/plus";
import { memo } from "react";
import { useDateFormats, useToday } from "../../context/journal";
import { toDate, toDay } from "../../domain/days";
import { isWithin } from "../../domain/periods";
import { openEvents, openNewEvent } from "../../hooks/navigation";
import { useAgenda } from "../../hooks/events/useAgenda";
import { OccurrenceRow } from "../events";
import { Heading, IconTile, Row, Rows, TextButton } from "../ui";

const MOST_COMING = 4;

/** Under today's month, what is coming up. Under any other, that month's events. */
export const MonthEvents = memo(function MonthEvents({ from, to }) {
  const formats = useDateFormats();
  const today = toDay(useToday());
  const isThisMonth = isWithin({ from, to }, today);
  const firstDay = isThisMonth ? today : from;
  const coming = useAgenda(firstDay)?.coming;
  if (!coming) return null;

  const listed = isThisMonth
    ? coming.slice(0, MOST_COMING)
    : coming.filter((one) => one.from <= to);
  return (
    <>
      <Heading
        spaced
        title={isThisMonth ? "Coming up" : `In ${formats.month(from)}`}
        aside={<TextButton title="All events" onPress={openEvents} />}
      />
      <Rows>
        {listed.map((occurrence) => (
          <OccurrenceRow key={occurrence.event.id} occurrence={occurrence} />
        ))}
        <Row
          lead={<IconTile icon={Plus} />}
          title="Add an event"
          onPress={() => openNewEvent(toDate(firstDay))}
        />
      </Rows>
    </>
  );
});
