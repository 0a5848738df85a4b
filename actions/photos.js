import { requireDate } from "../domain/entries/entry";
import { rangeOfDate } from "../domain/periods";
import { LARGEST_PICTURE_MB, MOST_PHOTOS_A_DAY, firstBackupState } from "../domain/photos/picture";
import { Refusal } from "../domain/refusal";
import { ensureEntry, readEntry, writeEntryFields } from "../storage/entries";
import { deletePhoto, putPhotos, readPhotos } from "../storage/photos";
import { discardPhotoFiles, storePhotoFile } from "./photoFiles";

/**
 * Adds pictures to a day one by one, and removes the cache's copies of them. Resolves to the
 * `{ name, reason }` of those left out. `onProgress` gets the number dealt with so far.
 */
export async function addPhotos(journal, date, pictures, { onProgress, signal } = {}) {
  const leftOut = [];
  try {
    requireDate(date);
    if (pictures.length > 0) await journal.database.write((tx) => ensureEntry(tx, date));
    for (const [index, picture] of pictures.entries()) {
      if (signal?.aborted) break;
      onProgress?.(index);
      const reason = await addPhoto(journal, date, picture);
      if (reason) leftOut.push({ name: picture.name, reason });
    }
  } finally {
    await Promise.allSettled(pictures.map(({ uri }) => journal.ports.files.remove(uri)));
  }
  return leftOut;
}

/** Resolves to the reason why not, if the picture was not added. */
async function addPhoto(journal, date, { uri, takenAt }) {
  const { database, settings } = journal;
  const others = await database.read((db) => readPhotos(db, rangeOfDate(date)));
  if (others.length >= MOST_PHOTOS_A_DAY) return "noRoom";

  const { contentHash, reason } = await hashPicture(journal.ports, uri);
  if (reason) return reason;
  if (others.some((other) => other.contentHash === contentHash && !other.missing))
    return "repeated";

  const file = await storePhotoFile(journal, uri);
  if (file === null) return "unreadable";
  try {
    await database.write(async (tx) => {
      if ((await readEntry(tx, date)).id === null) {
        throw new Refusal("The entry was deleted, so no more photos were added.");
      }
      const backupState = firstBackupState(settings.getState());
      const fields = { entryDate: date, takenAt, contentHash, backupState, missing: false };
      await writeEntryFields(tx, date, {});
      await putPhotos(tx, [{ ...file, ...fields, createdAt: tx.now }]);
    });
  } catch (error) {
    await discardPhotoFiles(journal, [file]);
    throw error;
  }
}

async function hashPicture({ files, crypto }, uri) {
  let reader;
  try {
    reader = await files.openReader(uri);
    if (reader.size > LARGEST_PICTURE_MB * 1e6) return { reason: "tooLarge" };
    return { contentHash: await crypto.sha256(await reader.read(0, reader.size)) };
  } catch {
    return { reason: "unreadable" };
  } finally {
    await reader?.close();
  }
}

export async function removePhoto(journal, photo) {
  await journal.database.write((tx) => deletePhoto(tx, photo));
  await discardPhotoFiles(journal, [photo]);
}
