import { imageDimensionsFromData } from "image-dimensions";
import { SECRET_NAMES } from "../constants/secretNames";
import { copyIdOf } from "../domain/backup/ids";
import { rangeOfDate } from "../domain/periods";
import { photoSchema } from "../domain/photos/schema";
import { ensureEntry } from "../storage/entries";
import { forgetRecovery, markCopy, readWaitingCopies } from "../storage/photoRecovery";
import { putPhotos, readPhotos } from "../storage/photos";
import { readSecret } from "./installs";
import { keepTrying } from "./keepTrying";

/** Fetches the awaited copies one by one. Each is ticked off as it is stored, so none comes twice. */
export function followRecovery(journal) {
  const { database, ports } = journal;

  return keepTrying(journal, [], async ({ mayGoOn }) => {
    const copies = await database.read(readWaitingCopies);
    if (copies.length === 0) return;
    const install = await readSecret(ports, SECRET_NAMES.oldBackup);
    // The journal has moved to another phone halfway, and the code stayed behind.
    if (install === null) return database.write(forgetRecovery);

    for (const copy of copies) {
      if (!(await mayGoOn())) return;
      try {
        if (!(await bringBack(journal, install, copy))) return;
      } catch (error) {
        const problem = error.reason ?? "unsaved";
        await database.write((tx) => markCopy(tx, copy, { state: "waiting", problem }));
        throw error;
      }
    }
  });
}

/** False if the person has stopped the recovery meanwhile. */
async function bringBack(journal, install, copy) {
  const { database, ports, settings } = journal;
  const { files, crypto } = ports;
  const known = await photoOfCopy(journal, copy);
  const photoId = known?.id ?? copy.copyId;
  const mark = (tx, state) => markCopy(tx, copy, { state, photoId });

  if (known && !known.missing && (await files.exists(files.documentUri(known.localUri)))) {
    return database.write((tx) => mark(tx, "returned"));
  }
  const bytes = await download(ports, install, copy);
  if (bytes === null) return database.write((tx) => mark(tx, "lost"));

  const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
  const contentHash = await crypto.sha256(bytes);
  return database.write(async (tx) => {
    if (!(await mark(tx, "returned"))) return false;
    const photo = photoSchema.parse({
      ...(known ?? { id: photoId, entryDate: copy.entryDate, contentHash, createdAt: tx.now }),
      width,
      height,
      missing: false,
      remoteKey: null,
      backupState: settings.getState().photoBackup ? "pending" : "none",
    });
    // Written inside the transaction, so that it cannot land after everything was deleted.
    await files.write(files.documentUri(photo.localUri), bytes);
    await ensureEntry(tx, photo.entryDate);
    await putPhotos(tx, [photo]);
    return true;
  });
}

/** The journal may have the photo's record already, from a restored export. */
async function photoOfCopy({ database, ports }, { copyId, entryDate }) {
  for (const photo of await database.read((db) => readPhotos(db, rangeOfDate(entryDate)))) {
    if ((await copyIdOf(photo.id, ports.crypto.sha256)) === copyId) return photo;
  }
  return null;
}

/** Null if the copy has gone since it was listed. */
const download = ({ photoStore }, install, { copyId }) =>
  photoStore.download({ ...install, photoId: copyId }).catch((error) => {
    if (error.reason === "absent") return null;
    throw error;
  });
