// What is put right after the app was closed in the middle of work on photos.
import { MOST_PHOTOS_A_DAY } from "../domain/photos/picture";
import { pathsWithoutPhoto } from "../storage/photos";
import { whilePicking } from "./followAbsences";
import { listPhotoFiles } from "./photoFiles";
import { addPhotos } from "./photos";

const PICKING_FOR = "dayhue.pickingFor";
const STRAY_PATHS = "dayhue.strayPhotoPaths";
const AFTER_THE_START_MS = 5000;

/** Opens the library. The day is noted first, since Android may close the app behind the picker. */
export async function pickPictures(journal, date) {
  const { keyValue, photoLibrary } = journal.ports;
  await keyValue.setItem(PICKING_FOR, date);
  try {
    return await whilePicking(journal, () => photoLibrary.pick(MOST_PHOTOS_A_DAY));
  } finally {
    await keyValue.removeItem(PICKING_FOR);
  }
}

/**
 * A follower. A file with no row may belong to a restore that is still running, so a stray is only
 * noted when it is found, and removed at the next start. What fails here is tried again then too.
 */
export function followPhotoFiles(journal) {
  let work = Promise.allSettled([removeStrays(journal), finishPicking(journal)]);
  const timer = setTimeout(() => {
    work = Promise.allSettled([work, noteStrays(journal)]);
  }, AFTER_THE_START_MS);
  return () => {
    clearTimeout(timer);
    return work;
  };
}

async function finishPicking(journal) {
  const { keyValue, photoLibrary } = journal.ports;
  const date = await keyValue.getItem(PICKING_FOR);
  if (date === null) return;
  await keyValue.removeItem(PICKING_FOR);
  await addPhotos(journal, date, await photoLibrary.recover());
}

async function noteStrays(journal) {
  const { database, ports } = journal;
  const paths = await listPhotoFiles(journal);
  const strays = await database.read((db) => pathsWithoutPhoto(db, paths));
  if (strays.length > 0) await ports.keyValue.setItem(STRAY_PATHS, JSON.stringify(strays));
}

async function removeStrays({ database, ports: { files, keyValue } }) {
  const noted = JSON.parse(await keyValue.getItem(STRAY_PATHS));
  if (noted === null) return;
  const strays = await database.read((db) => pathsWithoutPhoto(db, noted));
  await Promise.all(strays.map((path) => files.remove(files.documentUri(path))));
  await keyValue.removeItem(STRAY_PATHS);
}
