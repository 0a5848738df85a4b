import { partsOf, toDate, toDay, weekdayOf } from "../days";
import { distanceText } from "../distance";
import { nearestIn } from "../periods";
import { timeOf } from "./occurrences";

const SHORTEST_MONTH = 28;

function ordinal(number) {
  const isTeen = Math.floor(number / 10) % 10 === 1;
  return number + ((!isTeen && ["th", "st", "nd", "rd"][number % 10]) || "th");
}

export const countsYears = (category) => category === "birthday" || category === "anniversary";

/** "64th birthday" or "12th anniversary". Null for the day itself, and for other events. */
export function yearsText({ event, from }) {
  if (!countsYears(event.category) || event.recurrence !== "yearly") return null;
  const years = partsOf(from).year - partsOf(toDay(event.startDate)).year;
  return years > 0 ? `${ordinal(years)} ${event.category}` : null;
}

/** What an occurrence is to one of its days: "9:30 AM", "All day" or "Day 2 of 3". */
export function timeTextOn({ event, from, to }, day, formats) {
  if (timeOf(event) && day === from) return formats.time(event.time);
  return from === to ? "All day" : `Day ${day - from + 1} of ${to - from + 1}`;
}

/** The same with the years that it counts, which take the place of "All day". */
export function briefTextOn(occurrence, day, formats) {
  const [time, years] = [timeTextOn(occurrence, day, formats), yearsText(occurrence)];
  return years && timeOf(occurrence.event) ? `${time} · ${years}` : (years ?? time);
}

/** "Tue, Oct 27 · 9:30 AM" or "Oct 31 – Nov 2". */
export function whenText({ event, from, to }, today, formats) {
  const days = from === to ? formats.nearby(from, today) : formats.span({ from, to }, today);
  return timeOf(event) ? `${days} · ${formats.time(event.time)}` : days;
}

/** "today", "in 12 days" or "3 months ago". */
export function howFarText(occurrence, today) {
  const nearest = nearestIn(occurrence, today);
  if (nearest === today && occurrence.from < today) return "under way";
  return distanceText(toDate(nearest), toDate(today)).toLowerCase();
}

const RHYTHMS = {
  daily: () => "Every day",
  weekly: (first, formats) => `Every ${formats.weekday(weekdayOf(first))}`,
  monthly(first) {
    const { dayOfMonth } = partsOf(first);
    const otherwise = dayOfMonth > SHORTEST_MONTH ? " (or the last day of a shorter month)" : "";
    return `Every month on the ${ordinal(dayOfMonth)}${otherwise}`;
  },
  yearly(first, formats) {
    const { month, dayOfMonth } = partsOf(first);
    const isLeapDay = month === 2 && dayOfMonth > SHORTEST_MONTH;
    const otherwise = isLeapDay ? ` (or ${formats.short(first - 1)})` : "";
    return `Every year on ${formats.short(first)}${otherwise}`;
  },
};

/** For an event that repeats: "Every Tuesday until Mar 3, 2025". */
export function repeatText({ recurrence, startDate, recurrenceEnd }, formats) {
  const rhythm = RHYTHMS[recurrence](toDay(startDate), formats);
  return recurrenceEnd ? `${rhythm} until ${formats.shortWithYear(recurrenceEnd)}` : rhythm;
}
