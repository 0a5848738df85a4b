// What the statistics read. None of it holds a note, so ten years cross in a few short rows.
import { readRatings } from "./entries";
import { boundsOf, dayNumberOf } from "./sql";

/** `{ ratings, daysByTag, daysByPlace }`: maps from day to rating, and from id to a list of days. */
export const moodDaysQuery = (range) => ({
  key: `mood days ${range.from} ${range.to}`,
  // Deleting a tag or a place takes it off its days.
  tables: ["entries", "entryTags", "tags", "locations"],
  range,
  read: (db) => readMoodDays(db, range),
});

/** The set of days whose note has text. */
export const writtenDaysQuery = (range) => ({
  key: `written days ${range.from} ${range.to}`,
  tables: ["entries"],
  range,
  async read(db) {
    const days = await db.json(
      `SELECT json_group_array(${dayNumberOf("date")}) FROM entries
       WHERE date BETWEEN ? AND ? AND noteText <> ''`,
      boundsOf(range),
    );
    return new Set(days);
  },
});

async function readMoodDays(db, range) {
  const [ratings, daysByTag, daysByPlace] = await Promise.all([
    readRatings(db, range),
    readDaysBy(db, "entryTags", "tagId", range),
    readDaysBy(db, "entries", "locationId", range),
  ]);
  return { ratings, daysByTag, daysByPlace };
}

async function readDaysBy(db, table, column, range) {
  // The plus keeps SQLite on the index by date, so that a month costs the same in any journal.
  const pairs = await db.json(
    `SELECT json_group_array(json_array(id, json(days)))
     FROM (SELECT ${column} AS id, json_group_array(${dayNumberOf("date")}) AS days FROM ${table}
           WHERE date BETWEEN ? AND ? AND +${column} IS NOT NULL GROUP BY +${column})`,
    boundsOf(range),
  );
  return new Map(pairs);
}
