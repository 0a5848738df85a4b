// What Today brings back: the same date in earlier years, and the days of a time away.
import { FIRST_DATE, isDate, toDay } from "./days";
import { counted } from "./text";

const SHORTEST_GAP = 3;
const MOST_DAYS_OFFERED = 14;

const yearIn = (date) => Number(date.slice(0, 4));

/** The date in every earlier year, latest first. In a common year, Feb 28 also recalls Feb 29. */
export function earlierYearsOf(date) {
  const standsForLeapDay = date.endsWith("02-28") && !isDate(`${yearIn(date)}-02-29`);
  const monthDays = standsForLeapDay ? ["02-29", "02-28"] : [date.slice(5)];
  const dates = [];
  for (let year = yearIn(date) - 1; year >= yearIn(FIRST_DATE); year--) {
    dates.push(...monthDays.map((monthDay) => `${year}-${monthDay}`));
  }
  return dates;
}

export const yearsAgoText = (date, today) => `${counted(yearIn(today) - yearIn(date), "year")} ago`;

/**
 * The range of days to offer after a time away, or null if it was too short to mention. Of a long
 * one it holds the last days only, since nobody remembers how the earlier ones felt.
 */
export function gapAfter(lastDate, today) {
  const to = toDay(today) - 1;
  const daysAway = lastDate ? to - toDay(lastDate) : 0;
  if (daysAway < SHORTEST_GAP) return null;
  return { from: to - Math.min(daysAway, MOST_DAYS_OFFERED) + 1, to };
}
