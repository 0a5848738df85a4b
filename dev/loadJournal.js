import { turnBackupOn } from "../actions/backup";
import { checkExport } from "../domain/formats/checkExport";
import { RECORD_TABLES, putRecords } from "../storage/records";

/**
 * Replaces the journal with an export, and marks onboarding done. `writePictures(photos)` runs
 * once the export has passed its checks. Unlike a restore, it can turn photo backup on.
 */
export async function loadJournal(journal, exported, writePictures) {
  const { database, settings } = journal;
  const records = await checkExport(exported);
  await database.write(async (tx) => {
    for (const table of ["entryTags", ...RECORD_TABLES]) {
      await tx.run(`DELETE FROM ${table}`);
      tx.touch(table);
    }
    await writePictures?.(records.photos.filter(({ missing }) => !missing));
    await putRecords(tx, records);
  });
  await settings.update({ ...records.settings, onboarded: true });
  if (exported.settings?.photoBackup) await turnBackupOn(journal);
}
