// Other days as seen from today: the same date in earlier years, how far off one is, a time away.
import { FIRST_DATE, isDate, partsOf, toDay } from "./days";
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

/** "Yesterday", "In 12 days", "3 months ago": whole months and years, as an age is counted. */
export function distanceText(date, today) {
  const days = toDay(date) - toDay(today);
  if (Math.abs(days) <= 1) return ["Yesterday", "Today", "Tomorrow"][days + 1];

  const [first, last] = [date, today].sort().map(toDay).map(partsOf);
  const isShortOfAMonth = last.dayOfMonth < first.dayOfMonth;
  const months = 12 * (last.year - first.year) + last.month - first.month - Number(isShortOfAMonth);
  let distance = counted(Math.abs(days), "day");
  if (months >= 12) distance = counted(Math.floor(months / 12), "year");
  else if (months >= 2) distance = counted(months, "month");
  return days < 0 ? `${distance} ago` : `In ${distance}`;
}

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
