import { copyIdOf } from "../domain/backup/ids";
import {
  beginUpload,
  forgetCopy,
  markFailed,
  markUploaded,
  queuePhotos,
  readQueuedPhotos,
  readUnwantedCopies,
} from "../storage/photoCopies";
import { ensureOwnInstall, ownInstallOf } from "./installs";
import { keepTrying } from "./keepTrying";

const hasFailed = (photo) => photo.backupState === "failed";

/** Keeps the backup like the journal. Copies of deleted photos go even while backup is off. */
export function followUploads(journal) {
  const { database, settings } = journal;

  return keepTrying(journal, ["photos"], async ({ isRetry, mayGoOn, onProgress }) => {
    const { photoBackup } = settings.getState();
    const install = await (photoBackup ? ensureOwnInstall(journal) : ownInstallOf(journal));
    if (install) await removeUnwantedCopies(journal, install, mayGoOn);
    if (!photoBackup) return false;

    const isStillOn = () =>
      settings.getState().photoBackup && settings.getState().installId === install.installId;
    await database.write((tx) => isStillOn() && queuePhotos(tx));
    for (const photo of await database.read(readQueuedPhotos)) {
      if (hasFailed(photo) && !isRetry) continue;
      if (!(await mayGoOn()) || !isStillOn()) break;
      if (await upload(journal, install, photo)) onProgress();
    }
    return (await database.read(readQueuedPhotos)).some(hasFailed);
  });
}

async function removeUnwantedCopies({ database, ports }, install, mayGoOn) {
  for (const id of await database.read(readUnwantedCopies)) {
    if (!(await mayGoOn())) return;
    const photoId = await copyIdOf(id, ports.crypto.sha256);
    await ports.photoStore.deletePhoto({ ...install, photoId });
    await database.write((tx) => forgetCopy(tx, id));
  }
}

/** True once the copy is made. Throws only what would meet the next photo too. */
async function upload({ database, ports: { crypto, files, photoStore } }, install, photo) {
  if (!(await database.write((tx) => beginUpload(tx, photo)))) return;
  const fail = (problem) => database.write((tx) => markFailed(tx, photo, problem));

  const bytes = await files.read(files.documentUri(photo.localUri)).catch(() => null);
  if (bytes === null) return fail("unreadable");

  const photoId = await copyIdOf(photo.id, crypto.sha256);
  return photoStore.upload({ ...install, photoId, entryDate: photo.entryDate, bytes }).then(
    async ({ remoteKey }) => {
      await database.write((tx) => markUploaded(tx, photo, remoteKey));
      return true;
    },
    async (error) => {
      await fail(error.reason);
      if (error.reason !== "refused") throw error;
    },
  );
}
