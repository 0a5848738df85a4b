// Records in the export format, with every field that a test does not care about filled in.
import { randomUUID } from "node:crypto";

const LONG_AGO = "2025-03-03T08:00:00.000Z";

export const anExport = (lists = {}) => ({
  format: "dayhue",
  version: 1,
  exportedAt: LONG_AGO,
  entries: [],
  tags: [],
  locations: [],
  habits: [],
  checkIns: [],
  events: [],
  photos: [],
  settings: { weekStart: 1 },
  ...lists,
});

export const anEntry = (date, fields) => ({
  id: randomUUID(),
  date,
  rating: null,
  noteHtml: "",
  promptId: null,
  tagIds: [],
  locationId: null,
  bookmarked: false,
  status: "complete",
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  ...fields,
});

export const aTag = (name, fields) => ({ id: randomUUID(), name, color: "#5B8DEF", ...fields });

export const aLocation = (name, fields) => ({
  id: randomUUID(),
  name,
  lat: 38.7,
  lng: -9.14,
  manual: false,
  ...fields,
});

export const aHabit = (name, fields) => ({
  id: randomUUID(),
  name,
  icon: "footprints",
  color: "#5B8DEF",
  scheduleType: "daily",
  weekdays: [],
  timesPerWeek: 1,
  targetPerDay: 1,
  reminderTime: null,
  archived: false,
  createdAt: LONG_AGO,
  startDate: "2025-03-03",
  pauses: [],
  earlierPlans: [],
  ...fields,
});

export const aCheckIn = (habit, date, fields) => ({
  id: randomUUID(),
  habitId: habit.id,
  date,
  count: habit.targetPerDay,
  skipped: false,
  updatedAt: LONG_AGO,
  ...fields,
});

export const anEvent = (title, startDate, fields) => ({
  id: randomUUID(),
  title,
  category: "other",
  startDate,
  endDate: null,
  allDay: true,
  time: null,
  recurrence: "none",
  recurrenceEnd: null,
  note: "",
  ...fields,
});

export function aPhoto(entryDate, fields) {
  const id = randomUUID();
  return {
    id,
    entryDate,
    localUri: `photos/${id}.jpg`,
    remoteKey: null,
    width: 800,
    height: 600,
    takenAt: null,
    backupState: "none",
    createdAt: LONG_AGO,
    ...fields,
  };
}
