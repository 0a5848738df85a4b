import { toDay } from "./days";
import { occurrencesByDay } from "./events/occurrences";

const DAYS_A_STEP = 90;

/**
 * The latest `count` days that hold an entry or an event, newest first. `entryDays` are the latest
 * `count` with an entry. Events are worked out back from `lastDay`, and no further than needed.
 */
export function timelineDays({ entryDays, count }, events, lastDay) {
  const firstDay =
    entryDays[count - 1] ??
    events.reduce((first, { startDate }) => Math.min(first, toDay(startDate)), Infinity);
  const eventDays = [];
  for (let to = lastDay; to >= firstDay && eventDays.length < count; to -= DAYS_A_STEP) {
    eventDays.push(...occurrencesByDay(events, { from: to - DAYS_A_STEP + 1, to }).keys());
  }
  return [...new Set([...entryDays, ...eventDays])].sort((a, b) => b - a).slice(0, count);
}
