// An occurrence is `{ event, from, to }`, in day numbers. Each is worked out from the first, by
// its turn in the series, so a short month shifts nothing and an old series costs no more.
import { toDay } from "../days";
import { addUnder, ascending } from "../lists";
import { monthNumberOf, shiftMonths } from "../months";
import { ALL_TIME, overlapOf } from "../periods";

const DAYS = { numberOf: (day) => day, shift: (day, days) => day + days };
const MONTHS = { numberOf: monthNumberOf, shift: shiftMonths };
const STRIDES = {
  none: [1, DAYS],
  daily: [1, DAYS],
  weekly: [7, DAYS],
  monthly: [1, MONTHS],
  yearly: [12, MONTHS],
};

const kept = new WeakMap();

/** Every row of a list asks after every event, so each event's dates are parsed only once. */
function seriesOf(event) {
  if (!kept.has(event)) kept.set(event, createSeries(event));
  return kept.get(event);
}

function createSeries(event) {
  const [stride, { numberOf, shift }] = STRIDES[event.recurrence];
  const first = toDay(event.startDate);
  const extraDays = event.endDate ? toDay(event.endDate) - first : 0;
  const lastDate = event.recurrence === "none" ? event.startDate : event.recurrenceEnd;
  const lastStart = lastDate ? toDay(lastDate) : ALL_TIME.to;

  /** How many occurrences start on or before the day. */
  function begunBy(day) {
    if (day < first) return 0;
    const limit = Math.min(day, lastStart);
    const elapsed = numberOf(limit) - numberOf(first);
    const isStillToCome = elapsed % stride === 0 && shift(first, elapsed) > limit;
    return Math.floor(elapsed / stride) + (isStillToCome ? 0 : 1);
  }

  return {
    begunBy,
    endedBefore: (day) => begunBy(day - extraDays - 1),
    at(turn) {
      const from = shift(first, turn * stride);
      return { event, from, to: from + extraDays };
    },
  };
}

/** "HH:mm", or null for an event that takes all day. */
export const timeOf = (event) => (event.allDay ? null : event.time);

/** By first day, then all-day ones, then by time. */
export const inOrder = (a, b) =>
  a.from - b.from ||
  ascending(timeOf(a.event) ?? "", timeOf(b.event) ?? "") ||
  ascending(a.event.title, b.event.title);

/** The occurrences that touch the range, in order. */
export function occurrencesIn(events, range) {
  if (range.to < range.from) return [];
  const occurrences = [];
  for (const event of events) {
    const series = seriesOf(event);
    const begun = series.begunBy(range.to);
    for (let turn = series.endedBefore(range.from); turn < begun; turn++) {
      occurrences.push(series.at(turn));
    }
  }
  return occurrences.sort(inOrder);
}

/** `{ event, times, lastDay }` for each event with occurrences that start in the range, latest first. */
export const startsIn = (events, { from, to }) =>
  events
    .flatMap((event) => {
      const { begunBy, at } = seriesOf(event);
      const times = begunBy(to) - begunBy(from - 1);
      return times > 0 ? [{ event, times, lastDay: at(begunBy(to) - 1).from }] : [];
    })
    .sort((a, b) => b.lastDay - a.lastDay);

/** A map from each of the range's days that has any to the occurrences that span it. */
export function occurrencesByDay(events, range) {
  const byDay = new Map();
  for (const occurrence of occurrencesIn(events, range)) {
    const { from, to } = overlapOf(occurrence, range);
    for (let day = from; day <= to; day++) addUnder(byDay, day, occurrence);
  }
  return byDay;
}

/** The occurrence that is under way on that day or comes next, or else the series' last. */
export function nearestOccurrence(event, day) {
  const series = seriesOf(event);
  return series.at(Math.min(series.endedBefore(day), series.begunBy(ALL_TIME.to) - 1));
}
