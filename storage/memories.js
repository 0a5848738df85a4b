import { shiftDate, toDay } from "../domain/days";
import { earlierYearsOf, gapAfter } from "../domain/memories";
import { ALL_TIME } from "../domain/periods";
import { readDayPreviews } from "./dayPreviews";

const daysBefore = (date) => ({ from: ALL_TIME.from, to: toDay(date) - 1 });

/** Previews of the date in the earlier years that have a note or a photo for it, latest first. */
export const memoriesQuery = (date) => ({
  key: `memories ${date}`,
  tables: ["entries", "photos"],
  range: daysBefore(date),
  async read(db) {
    const previews = await readDayPreviews(db, earlierYearsOf(date));
    return previews.filter(({ noteStart, photos }) => noteStart !== "" || photos.length > 0);
  },
});

/** The days to offer after a time away, or null. Any entry, even a check-in's, was a visit. */
export const gapQuery = (today) => ({
  key: `gap ${today}`,
  tables: ["entries", "facts"],
  range: daysBefore(today),
  async read(db) {
    const { lastDate, isEstablished } = await db.first(
      `SELECT max(date) AS lastDate,
         EXISTS (SELECT 1 FROM entries WHERE createdAt < ?2) AS isEstablished
       FROM (SELECT max(date) AS date FROM entries WHERE date < ?1
             UNION ALL SELECT value FROM facts WHERE name = 'welcomedBackOn')`,
      [today, shiftDate(today, -1)],
    );
    // Someone who begins a journal by writing up an old day has not been away.
    return isEstablished ? gapAfter(lastDate, today) : null;
  },
});

export async function writeWelcomedBack(tx, date) {
  await tx.run(
    `INSERT INTO facts (name, value) VALUES ('welcomedBackOn', ?1)
     ON CONFLICT DO UPDATE SET value = ?1`,
    [date],
  );
  tx.touch("facts");
}
