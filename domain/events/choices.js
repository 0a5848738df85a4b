// What else changes when one field of the event form does. Each gives the fields to set.
import { shiftDate, toDay } from "../days";
import { countsYears } from "./words";

export const blankEvent = (startDate) => ({
  title: "",
  category: "appointment",
  startDate,
  endDate: null,
  allDay: true,
  time: null,
  recurrence: "none",
  recurrenceEnd: null,
  note: "",
});

/** A birthday comes each year. Leaving that category brings back the repeat that was `stored`. */
export function choosingCategory(event, category, stored) {
  const [wasYearly, isYearly] = [event.category, category].map(countsYears);
  if (isYearly && !wasYearly && event.recurrence === "none") {
    return { category, recurrence: "yearly" };
  }
  if (wasYearly && !isYearly && event.recurrence === "yearly") {
    return { category, ...choosingRecurrence(stored.recurrence) };
  }
  return { category };
}

/** A start that passes the end takes the end along, so that the event keeps its length. */
export function choosingStart(event, startDate) {
  if (event.endDate === null || startDate <= event.endDate) return { startDate };
  const moved = toDay(startDate) - toDay(event.startDate);
  return { startDate, endDate: shiftDate(event.endDate, moved) };
}

export const choosingAllDay = (allDay) => ({ allDay, time: allDay ? null : "09:00" });

export const choosingRecurrence = (recurrence) =>
  recurrence === "none" ? { recurrence, recurrenceEnd: null } : { recurrence };
