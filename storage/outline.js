import { ALL_TIME, rangeOfDate } from "../domain/periods";
import { withRating } from "../domain/stats/ratings";
import { readRatings } from "./entries";
import { dayNumberOf } from "./sql";

/**
 * The journal in outline: all its `ratings` by day, and the `first` and `last` day with an entry.
 * It is small and always kept fresh, so a chart of moods never waits for the database.
 */
export const outlineQuery = {
  key: "outline",
  tables: ["entries"],
  async read(db) {
    const [ratings, ends] = await Promise.all([readRatings(db, ALL_TIME), readEnds(db)]);
    return { ratings, ...ends };
  },
  async reread(db, outline, dates) {
    let { ratings } = outline;
    for (const range of dates.map(rangeOfDate)) {
      ratings = withRating(ratings, range.from, (await readRatings(db, range)).get(range.from));
    }
    return { ratings, ...(await readEnds(db)) };
  },
};

const readEnds = (db) =>
  db.first(
    `SELECT (SELECT ${dayNumberOf("min(date)")} FROM entries) AS first,
       (SELECT ${dayNumberOf("max(date)")} FROM entries) AS last`,
  );
