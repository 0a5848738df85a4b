import { toDay } from "../days";
import { occurrencesByDay } from "../events/occurrences";
import { shiftPeriods } from "../periods";

const DAYS_A_STEP = 90;

/**
 * The latest `count` days that hold an entry or an event, newest first. `entryDays` are the latest
 * `count` with an entry. Repeats reach back from `lastDay` as far as the journal does, or a year.
 * Before that a series shows only where it began, so a birthday does not trail sixty cards.
 */
export function timelineDays({ entryDays, count }, events, lastDay) {
  const repeatsFrom = Math.min(entryDays.at(-1) ?? lastDay, shiftPeriods("year", lastDay, -1));
  const firstDay =
    entryDays[count - 1] ??
    events.reduce((first, { startDate }) => Math.min(first, toDay(startDate)), Infinity);

  const eventDays = [];
  function goBack(series, from, latest) {
    for (let to = latest; to >= from && eventDays.length < count; to -= DAYS_A_STEP) {
      const step = { from: Math.max(from, to - DAYS_A_STEP + 1), to };
      eventDays.push(...occurrencesByDay(series, step).keys());
    }
  }
  goBack(events, Math.max(firstDay, repeatsFrom), lastDay);
  if (firstDay < repeatsFrom) goBack(events.map(withoutRepeats), firstDay, repeatsFrom - 1);
  return [...new Set([...entryDays, ...eventDays])].sort((a, b) => b - a).slice(0, count);
}

const withoutRepeats = (event) => ({ ...event, recurrence: "none" });
