import { useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { useDayMarks } from "../../hooks/calendar/useDayMarks";
import { BelowTheFold, MonthGrid } from "../ui";
import { DayTile } from "./DayTile";
import { MarksLegend } from "./marks";
import { MonthEvents } from "./MonthEvents";

export function MonthView({ month }) {
  const today = toDay(useToday());
  const marksOn = useDayMarks(month);
  return (
    <>
      <MonthGrid
        month={month}
        renderDay={(day) => <DayTile day={day} marks={marksOn?.(day)} isToday={day === today} />}
      />
      <MarksLegend />
      <BelowTheFold>
        <MonthEvents {...month} />
      </BelowTheFold>
    </>
  );
}
