import { useCallback, useMemo } from "react";
import { colorOfRating, spokenRating } from "../../constants/moods";
import { usePageWidths } from "../../context/appearance";
import { useDateFormats } from "../../context/journal";
import { toDate, yearText } from "../../domain/days";
import { periodsIn } from "../../domain/periods";
import { counted } from "../../domain/text";
import { openDay } from "../../hooks/navigation";
import { useRatings } from "../../hooks/useRatings";
import { AxisLabel, DayCells, DayReadout } from "../charts";

const NUMBERED_DAYS = [1, 5, 10, 15, 20, 25, 30];
const [LEFT, TOP, ROW] = [22, 18, 14.5];

/** A column a month and a row a day: grey where unrated, and nothing where there is no such date. */
export function YearInPixels({ year, pointedDay, onPoint }) {
  const formats = useDateFormats();
  const { columnWidth } = usePageWidths();
  const ratings = useRatings(year);

  const { from, to } = year;
  const months = useMemo(
    () => periodsIn("month", { from, to }).map((month) => ({ ...month, firstRow: 0 })),
    [from, to],
  );
  const frame = useMemo(
    () => ({ left: LEFT, top: TOP, stepX: (columnWidth - LEFT) / 12, stepY: ROW, rows: 31 }),
    [columnWidth],
  );
  const colorOf = useCallback((day) => colorOfRating(ratings?.get(day)), [ratings]);

  return (
    <>
      <DayReadout
        day={pointedDay}
        range={year}
        detail={spokenRating(ratings?.get(pointedDay))}
        onPoint={onPoint}
      />
      <DayCells
        label={`Year in Pixels, ${yearText(from)}${ratings ? `: ${counted(ratings.size, "day")} rated` : ""}`}
        columns={months}
        frame={frame}
        colorOf={colorOf}
        pointedDay={pointedDay}
        onPoint={onPoint}
        onTap={(day) => openDay(toDate(day))}
      >
        {months.map((month, index) => (
          <AxisLabel key={index} x={LEFT + (index + 0.45) * frame.stepX} y={11}>
            {formats.monthInitial(month.from)}
          </AxisLabel>
        ))}
        {NUMBERED_DAYS.map((number) => (
          <AxisLabel key={number} x={LEFT - 7} y={TOP + number * ROW - 5} anchor="end">
            {number}
          </AxisLabel>
        ))}
      </DayCells>
    </>
  );
}
