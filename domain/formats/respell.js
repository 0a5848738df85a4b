// Other tools write the export format too, and spell some things in ways that Dayhue does not.
import { shiftDate } from "../days";

const isRecord = (value) => typeof value === "object" && value !== null && !Array.isArray(value);
const ifText = (respell) => (value) => (typeof value === "string" ? respell(value) : value);
const eachOf = (respell) => (list) => (Array.isArray(list) ? list.map(respell) : list);

/** Ids name files and screens, so "tag/work" becomes "tag_2fwork". */
const plainId = (id) =>
  typeof id === "string" || typeof id === "number"
    ? String(id).replace(/[^\w-]/g, (sign) => `_${sign.charCodeAt(0).toString(16)}`)
    : id;

const sixDigitColor = ifText((color) =>
  color.replace(/^#(\w)(\w)(\w)$/, "#$1$1$2$2$3$3").replace(/^(#\w{6})\w\w$/, "$1"),
);

/** "2025-03-03 08:00:00+0100" becomes "2025-03-03T08:00:00+01:00". */
const isoInstant = ifText((instant) =>
  instant.replace(" ", "T").replace(/([+-]\d\d)(\d\d)$/, "$1:$2"),
);

/** SQLite takes this character for the end of the text. */
const withoutNul = ifText((text) => text.replaceAll("\0", ""));

const FIELD_SPELLINGS = new Map([
  ["id", plainId],
  ["habitId", plainId],
  ["locationId", plainId],
  ["tagIds", (ids) => (Array.isArray(ids) ? [...new Set(ids.map(plainId))] : ids)],
  ["noteHtml", withoutNul],
  ["note", withoutNul],
  ["createdAt", isoInstant],
  ["updatedAt", isoInstant],
  ["takenAt", isoInstant],
  ["color", sixDigitColor],
  ["pauses", eachOf((pause) => ({ to: null, ...pause }))],
  ["earlierPlans", eachOf((plan) => respelt(plan, "habits"))],
]);

const IMPLIED_FIELDS = {
  locations: ({ lat, lng, manual }) => ({ manual: manual ?? (lat === 0 && lng === 0) }),
  checkIns: ({ skipped }) => (skipped === true ? { count: 0 } : null),
  // A field that the schedule does not use may be left as 0.
  habits: ({ scheduleType, weekdays, timesPerWeek }) => ({
    weekdays: weekdays || [],
    timesPerWeek: timesPerWeek || (scheduleType === "timesPerWeek" ? 0 : 1),
  }),
};

/** A record of that list in Dayhue's spelling, where a null field is one that was left out. */
export function respelt(record, list) {
  if (!isRecord(record)) return record;
  const fields = {};
  for (const field of Object.keys(record)) {
    const value = record[field];
    if (value !== null) fields[field] = FIELD_SPELLINGS.get(field)?.(value) ?? value;
  }
  return Object.assign(fields, IMPLIED_FIELDS[list]?.(fields));
}

/** A habit is archived while a pause is open. One with no such pause rests since its last check-in. */
export function withArchivePauses({ habits, checkIns }) {
  const lastDates = new Map();
  for (const { habitId, date, count } of checkIns) {
    if (count > 0 && date > (lastDates.get(habitId) ?? "")) lastDates.set(habitId, date);
  }
  return habits.map((habit) => {
    if (habit.pauses.some(({ to }) => to === null)) return { ...habit, archived: true };
    if (!habit.archived) return habit;
    const from = lastDates.has(habit.id) ? shiftDate(lastDates.get(habit.id), 1) : habit.startDate;
    return { ...habit, pauses: [...habit.pauses, { from, to: null }] };
  });
}
