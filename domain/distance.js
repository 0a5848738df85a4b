import { partsOf, toDay } from "./days";
import { counted } from "./text";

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

/** For a day that is being filled in, where the exact count helps: "45 days ago". */
export function daysAgoText(date, today) {
  const days = toDay(today) - toDay(date);
  if (days <= 1) return distanceText(date, today);
  return days < 100 ? `${days} days ago` : "Earlier";
}
