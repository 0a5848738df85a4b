import { PHOTO_FOLDER } from "../domain/photos/paths";
import { readRecords } from "../storage/records";

/** Every record and the settings. A photo whose file has gone is `missing`, whatever its row says. */
export async function readWholeJournal({ ports: { files }, settings }, db, report) {
  const records = await readRecords(db, report);
  const names = await files.list(files.documentUri(PHOTO_FOLDER));
  const paths = new Set(names.map((name) => `${PHOTO_FOLDER}/${name}`));
  const photos = records.photos.map((photo) => ({
    ...photo,
    missing: photo.missing || !paths.has(photo.localUri),
  }));
  return { ...records, photos, settings: settings.getState() };
}
