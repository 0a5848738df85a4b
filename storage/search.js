import { FIRST_DATE, LAST_DATE, toDate, toDay, weekdayOf } from "../domain/days";
import { averageOf } from "../domain/figures";
import { historyOf, isCompleted, isLetGo, stateOn } from "../domain/habits/states";
import { asksNothing, wordsOf } from "../domain/search/filters";
import { HAS_PHOTO, HOLDS_SOMETHING, PREVIEW_TABLES, readDayPreviews } from "./dayPreviews";
import { readHabits, readLoggedHabits } from "./habits";
import { placeUsesQuery } from "./locations";
import { dayNumberOf } from "./sql";
import { tagUsesQuery } from "./tags";

/** All that a filter can name. The most used tags and places come first. */
export const filterChoicesQuery = {
  key: "filter choices",
  tables: [...tagUsesQuery.tables, ...placeUsesQuery.tables, "habits"],
  read: async (db) => ({
    tags: (await tagUsesQuery.read(db)).sort((a, b) => b.uses - a.uses),
    locations: await placeUsesQuery.read(db),
    habits: await readHabits(db),
  }),
};

/**
 * The `total` of days that pass the `filters`, their figures, and the first `end` of those `days`.
 * `previews` maps the day numbers from row `start` on, with their `noteText` if words were typed.
 * It is all one read, so that the count and the cards never disagree.
 */
export const searchQuery = (filters, calendar, { start, end }) => ({
  key: `search ${JSON.stringify([filters, calendar, start, end])}`,
  tables: [...PREVIEW_TABLES, "habits", "checkIns"],
  fleeting: true,
  async read(db) {
    if (asksNothing(filters)) return { filters, days: [] };
    const { days, ...figures } = await readMatches(db, filters, calendar);
    const dates = days.slice(start, end).map(toDate);
    const notes = filters.text.trim() ? await readNoteTexts(db, dates) : {};
    const previews = new Map();
    for (const preview of await readDayPreviews(db, dates)) {
      previews.set(toDay(preview.date), { ...preview, noteText: notes[preview.date] });
    }
    return { filters, total: days.length, ...figures, days: days.slice(0, end), previews };
  },
});

/**
 * The numbers of all the `days` that pass the filters, newest first, and the `average` of the
 * `ratedDays` among them. `calendar` is `{ today, weekStart }`, which a habit's states need.
 */
async function readMatches(db, filters, calendar) {
  const conditions = conditionsOf(filters);
  const pairs = await db.json(
    `SELECT json_group_array(json_array(${dayNumberOf("date")}, rating) ORDER BY date DESC)
     FROM entries WHERE ${conditions.map(([sql]) => sql).join(" AND ")}`,
    conditions.flatMap(([, ...values]) => values),
  );
  const suitsHabit = await readHabitTest(db, filters, calendar);

  const days = [];
  let ratedDays = 0;
  let sum = 0;
  for (const [day, rating] of pairs) {
    if (!suitsHabit(day) || (filters.weekday !== null && weekdayOf(day) !== filters.weekday))
      continue;
    days.push(day);
    if (rating !== null) ratedDays++;
    sum += rating ?? 0;
  }
  return { days, ratedDays, average: averageOf(sum, ratedDays) };
}

/** Each is a piece of SQL, followed by its values. */
function conditionsOf(filters) {
  const { text, tagIds, locationId, ratings, from, to, nextDay } = filters;
  const datedBy = (rows) => `date IN (SELECT ${nextDay ? "date(date, '+1 day')" : "date"} ${rows})`;
  return [
    ["date BETWEEN ? AND ?", from ?? FIRST_DATE, to ?? LAST_DATE],
    filters.bookmarked && ["bookmarked"],
    filters.rated && ["rating IS NOT NULL"],
    filters.written && ["noteText != ''"],
    filters.photos && [HAS_PHOTO],
    ratings.length > 0 && [`rating IN (${ratings.map(() => "?")})`, ...ratings],
    locationId && [datedBy("FROM entries WHERE locationId = ?"), locationId],
    ...tagIds.map((id) => [datedBy("FROM entryTags WHERE tagId = ?"), id]),
    // To `instr`, unlike LIKE, "%" and "_" are ordinary characters.
    ...wordsOf(text).map((word) => ["instr(noteFolded, ?)", word]),
    [HOLDS_SOMETHING],
  ].filter(Boolean);
}

/** Takes a day number. The two sides are those of the habit's mood link. */
async function readHabitTest(db, { habitId, habitSide, nextDay }, calendar) {
  if (!habitId) return () => true;
  const histories = (await readLoggedHabits(db, habitId)).map((one) => historyOf(one, calendar));
  const isOnSide = habitSide === "done" ? isCompleted : isLetGo;
  return (day) => histories.some((history) => isOnSide(stateOn(history, nextDay ? day - 1 : day)));
}

const readNoteTexts = (db, dates) =>
  db.json(
    `SELECT json_group_object(date, noteText) FROM entries
     WHERE date IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(dates)],
  );
