import { toDate } from "../domain/days";
import { HOLDS_SOMETHING } from "./dayPreviews";
import { readRatings } from "./entries";
import { boundsOf, dayNumberOf } from "./sql";

/** `{ ratings, photoCounts }`: two maps by day number, holding only the days that have any. */
export const glanceQuery = (range) => ({
  key: `glance ${range.from} ${range.to}`,
  tables: ["entries", "photos"],
  range,
  async read(db) {
    const [ratings, photoCounts] = await Promise.all([
      readRatings(db, range),
      readPhotoCounts(db, range),
    ]);
    return { ratings, photoCounts };
  },
});

/** `{ entryDays, count }`: up to `count` days that hold something, back from `lastDay`. */
export const latestEntryDaysQuery = (lastDay, count) => ({
  key: `latest entry days ${lastDay} ${count}`,
  tables: ["entries", "entryTags", "tags", "locations", "photos"],
  fleeting: true,
  read: async (db) => ({
    count,
    entryDays: await db.json(
      `SELECT json_group_array(${dayNumberOf("date")} ORDER BY date DESC) FROM (
         SELECT date FROM entries WHERE date <= ? AND ${HOLDS_SOMETHING}
         ORDER BY date DESC LIMIT ?)`,
      [toDate(lastDay), count],
    ),
  }),
});

async function readPhotoCounts(db, range) {
  const pairs = await db.json(
    `SELECT json_group_array(json_array(${dayNumberOf("entryDate")}, photos)) FROM (
       SELECT entryDate, count(*) AS photos FROM photos
       WHERE entryDate BETWEEN ? AND ? GROUP BY entryDate)`,
    boundsOf(range),
  );
  return new Map(pairs);
}
