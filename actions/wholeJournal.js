import { readRecords } from "../storage/records";
import { listPhotoFiles } from "./photoFiles";

/** Every record and the settings. A photo whose file has gone is `missing`, whatever its row says. */
export async function readWholeJournal(journal, db, report) {
  const records = await readRecords(db, report);
  const paths = new Set(await listPhotoFiles(journal));
  const photos = records.photos.map((photo) => ({
    ...photo,
    missing: photo.missing || !paths.has(photo.localUri),
  }));
  return { ...records, photos, settings: journal.settings.getState() };
}
