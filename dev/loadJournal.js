import { exportSchema } from "../domain/formats/exportSchema";
import { ensureEntry } from "../storage/entries";
import { putRecords } from "../storage/records";

const TABLES = [
  "checkIns",
  "habits",
  "photos",
  "entryTags",
  "entries",
  "tags",
  "locations",
  "events",
];

/** Replaces the journal with an export, and marks onboarding done. */
export async function loadJournal({ database, settings }, exported) {
  const records = exportSchema.parse(exported);
  const entryDates = new Set(records.entries.map(({ date }) => date));
  await database.write(async (tx) => {
    for (const table of TABLES) await tx.run(`DELETE FROM ${table}`);
    for (const { entryDate } of records.photos) {
      if (!entryDates.has(entryDate)) await ensureEntry(tx, entryDate);
    }
    await putRecords(tx, records);
  });
  await settings.update({ ...records.settings, onboarded: true });
}
