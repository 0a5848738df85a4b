import { CACHE_FOLDERS } from "../constants/cacheFolders";
import { requireDate } from "../domain/entries/entry";
import { rangeOfDate } from "../domain/periods";
import { deleteEntry, readEntry } from "../storage/entries";
import { forgetIfUnnamedAndUnused } from "../storage/locations";
import { readPhotos } from "../storage/photos";
import { forgetTypedNote } from "./notes";
import { discardPhotoFiles } from "./photoFiles";

/** Removes all that the day's entry holds. Its check-ins belong to the habits, and stay. */
export async function eraseEntry(journal, date) {
  requireDate(date);
  // Text that is waiting to be stored would otherwise bring the entry back.
  const recallTypedNote = forgetTypedNote(journal, date);
  let photos;
  try {
    await journal.database.write(async (tx) => {
      photos = await readPhotos(tx, rangeOfDate(date));
      const { locationId } = await readEntry(tx, date);
      await deleteEntry(tx, date);
      await forgetIfUnnamedAndUnused(tx, locationId);
    });
  } catch (error) {
    recallTypedNote();
    throw error;
  }
  await discardPhotoFiles(journal, photos);
  // The last export's file would still hold the entry. One that will not go is cleared at start.
  const { files } = journal.ports;
  await files.remove(files.cacheUri(CACHE_FOLDERS.exports)).catch(() => {});
}
