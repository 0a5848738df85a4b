// A habit's consistency, cut by weekday, month and year.
import { dayFrom, partsOf, toDay, weekdayOf } from "../days";
import { ALL_TIME, periodsIn, weekdaysFrom } from "../periods";
import { tallyOf } from "./tally";

export const tallyByWeekday = (history, weekStart) =>
  weekdaysFrom(weekStart).map((weekday) => {
    const first = history.from + ((weekday - weekdayOf(history.from) + 7) % 7);
    return { weekday, ...tallyOf([history], { from: first, to: ALL_TIME.to }, 7) };
  });

/** The twelve months that end with today's. */
export function tallyByMonth(history, today) {
  const { year, month } = partsOf(toDay(today));
  return tallyByPeriod(history, "month", { from: dayFrom(year, month - 11, 1), to: toDay(today) });
}

/** Every year from the habit's first to today's. */
export const tallyByYear = (history, today) =>
  tallyByPeriod(history, "year", { from: Math.min(history.from, toDay(today)), to: toDay(today) });

const tallyByPeriod = (history, unit, range) =>
  periodsIn(unit, range).map((period) => ({ period, ...tallyOf([history], period) }));
