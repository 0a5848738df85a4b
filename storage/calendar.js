import { toDate } from "../domain/days";
import { HOLDS_SOMETHING, PREVIEW_TABLES } from "./dayPreviews";
import { readRatings } from "./entries";
import { readPhotoCounts } from "./photos";
import { dayNumberOf } from "./sql";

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
  tables: PREVIEW_TABLES,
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
