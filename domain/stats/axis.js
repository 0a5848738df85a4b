import { partsOf, weekdayOf, yearText } from "../days";
import { periodsIn } from "../periods";

const MOST_TICKS = 6;
const MOST_DATE_TICKS = 4;
const MONTHS_BEFORE_YEARS = 24;

/** The labels under a trend's points, as `{ index, text }`. */
export function ticksOf(points, unit, grain, formats) {
  const each = (textOf) => points.map(({ from }, index) => ({ index, text: String(textOf(from)) }));

  /** A tick at each point that holds the first day of a month or a year. */
  const starts = (larger, textOf) =>
    periodsIn(larger, { from: points[0].from, to: points.at(-1).to })
      .filter(({ from }) => from >= points[0].from)
      .map(({ from }) => ({
        index: points.findIndex(({ to }) => from <= to),
        text: String(textOf(from)),
      }));

  if (unit === "week") return each((day) => formats.weekday(weekdayOf(day), "short"));
  if (unit === "month") return everyNth(7, each(dayOfMonthOf));
  if (unit === "year") return starts("month", formats.monthInitial);
  if (grain === "day") return atMost(MOST_DATE_TICKS, each(formats.short));
  const isLong = grain === "year" || points.length > MONTHS_BEFORE_YEARS;
  const ticks = isLong ? starts("year", yearText) : each(formats.monthShort);
  return atMost(MOST_TICKS, ticks);
}

const dayOfMonthOf = (day) => partsOf(day).dayOfMonth;

const everyNth = (nth, ticks) => ticks.filter((_, index) => index % nth === 0);

const atMost = (most, ticks) => everyNth(Math.ceil(ticks.length / most), ticks);
