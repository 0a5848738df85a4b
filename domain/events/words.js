import { partsOf, toDay, weekdayOf } from "../days";
import { counted } from "../text";
import { timeOf } from "./occurrences";

const DAYS_IN_YEAR = 365.25;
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

/** "Tue, Oct 27 · 9:30 AM" or "Oct 31 – Nov 2". */
export function whenText({ event, from, to }, today, formats) {
  const days = from === to ? formats.nearby(from, today) : formats.span({ from, to }, today);
  return timeOf(event) ? `${days} · ${formats.time(event.time)}` : days;
}

/** "today", "in 12 days" or "3 months ago". */
export function distanceText({ from, to }, today) {
  if (from > today) return from === today + 1 ? "tomorrow" : `in ${lengthText(from - today)}`;
  if (to < today) return to === today - 1 ? "yesterday" : `${lengthText(today - to)} ago`;
  return from === today ? "today" : "under way";
}

function lengthText(days) {
  if (days < 100) return counted(days, "day");
  const months = Math.round((days * 12) / DAYS_IN_YEAR);
  return months < 24 ? counted(months, "month") : counted(Math.floor(months / 12), "year");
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
