import { hasContent, requireBegun, requireDate } from "../domain/entries/entry";
import { ratingSchema } from "../domain/entries/schema";
import { Refusal, accept } from "../domain/refusal";
import { entryQuery, readEntry, writeEntryFields } from "../storage/entries";

/** Stores the rating at once, in a draft if the day has no entry. Null clears it. */
export async function rateDay(journal, date, rating) {
  if (rating !== null) {
    accept(ratingSchema, rating);
    requireBegun(date, journal.ports.clock.today());
  }
  await editEntry(journal, date, { rating });
}

export const bookmarkDay = (journal, date, bookmarked) => editEntry(journal, date, { bookmarked });

/** Save: the entry becomes complete, and later edits leave it so. */
export const completeEntry = (journal, date) =>
  editEntry(journal, date, { status: "complete" }, async (tx) => {
    if (!hasContent(await readEntry(tx, date))) {
      throw new Refusal("Add a rating or a few words first.");
    }
    await writeEntryFields(tx, date, { status: "complete" });
  });

/** Shows `fields` on the day's entry at once, while `write` stores them. */
export async function editEntry(
  { database, queries },
  date,
  fields,
  write = (tx) => writeEntryFields(tx, date, fields),
) {
  requireDate(date);
  const edited = (entry) => ({ ...entry, ...fields });
  return queries.expect(entryQuery(date), edited, database.write(write));
}
