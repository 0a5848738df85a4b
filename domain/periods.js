// A range is `{ from, to }` in day numbers, with both ends included.
import { FIRST_DATE, LAST_DATE, dayFrom, partsOf, toDay, weekdayOf } from "./days";
import { shiftMonths } from "./months";

export const ALL_TIME = { from: toDay(FIRST_DATE), to: toDay(LAST_DATE) };

export const rangeOfDate = (date) => ({ from: toDay(date), to: toDay(date) });

export function weekOf(day, weekStart) {
  const from = day - ((weekdayOf(day) - weekStart + 7) % 7);
  return { from, to: from + 6 };
}

export function monthOf(day) {
  const { year, month } = partsOf(day);
  return { from: dayFrom(year, month, 1), to: dayFrom(year, month + 1, 0) };
}

export function yearOf(day) {
  const { year } = partsOf(day);
  return { from: dayFrom(year, 1, 1), to: dayFrom(year, 12, 31) };
}

const PERIOD_OF = {
  day: (day) => ({ from: day, to: day }),
  week: weekOf,
  month: monthOf,
  year: yearOf,
};

/** The calendar "day", "week", "month" or "year" that holds the day. */
export const periodOf = (unit, day, weekStart) => PERIOD_OF[unit](day, weekStart);

/** Every whole period that touches the range, in order. */
export function periodsIn(unit, { from, to }, weekStart) {
  const periods = [];
  for (let day = from; day <= to; day = periods.at(-1).to + 1) {
    periods.push(periodOf(unit, day, weekStart));
  }
  return periods;
}

export const daysIn = ({ from, to }) => Array.from({ length: to - from + 1 }, (_, i) => from + i);

export const isWithin = ({ from, to }, day) => day >= from && day <= to;

/** The days that both ranges hold. With none in common, `to` lies before `from`. */
export const overlapOf = (a, b) => ({ from: Math.max(a.from, b.from), to: Math.min(a.to, b.to) });

/** The seven weekday numbers in the order that a week shows them. */
export const weekdaysFrom = (weekStart) => [0, 1, 2, 3, 4, 5, 6].map((i) => (weekStart + i) % 7);

/** The day itself if the range holds it, and otherwise the range's nearer end. */
export const nearestIn = ({ from, to }, day) => Math.min(to, Math.max(from, day));

/** A day of the period before (-1) or after (1) this one. */
export const dayBeside = ({ from, to }, step) => (step < 0 ? from - 1 : to + 1);

/** The same place in a "week", "month" or "year" that lies `steps` later. */
export const shiftPeriods = (unit, day, steps) =>
  unit === "week" ? day + 7 * steps : shiftMonths(day, unit === "year" ? 12 * steps : steps);
