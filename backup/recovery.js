import { imageDimensionsFromData } from "image-dimensions";
import { SECRET_NAMES } from "../constants/secretNames";
import { copyIdOf } from "../domain/backup/ids";
import { toDay } from "../domain/days";
import { firstBackupState } from "../domain/photos/picture";
import { photoSchema } from "../domain/photos/schema";
import { ensureEntry } from "../storage/entries";
import { forgetRecovery, markCopies, readWaitingCopies } from "../storage/photoRecovery";
import { putPhotos, readPhotos } from "../storage/photos";
import { readSecret } from "./installs";
import { keepTrying } from "./keepTrying";

// A commit, and the redraw after it, can cost more than a download.
const COPIES_PER_COMMIT = 10;

/** Fetches the awaited copies. Each is ticked off as it is stored, so none comes twice. */
export function followRecovery(journal) {
  const { database, ports } = journal;

  return keepTrying(journal, [], async ({ mayGoOn, onProgress }) => {
    const waiting = await database.read(readWaitingCopies);
    if (waiting.length === 0) return;
    const install = await readSecret(ports, SECRET_NAMES.oldBackup);
    // The journal has moved to another phone halfway, and the code stayed behind.
    if (install === null) return database.write(forgetRecovery);

    while (waiting.length > 0 && (await mayGoOn())) {
      const copies = waiting.splice(-COPIES_PER_COMMIT);
      try {
        const arrivals = await fetchCopies(journal, install, copies);
        if (!(await database.write((tx) => storeArrivals(journal, tx, arrivals)))) return;
        onProgress();
      } catch (error) {
        const held = { ...copies[0], state: "waiting", problem: error.reason ?? "unsaved" };
        await database.write((tx) => markCopies(tx, [held]));
        throw error;
      }
    }
  });
}

async function fetchCopies({ database, ports }, install, copies) {
  // The journal may have a photo's record already, from a restored export.
  const days = { from: toDay(copies[0].entryDate), to: toDay(copies.at(-1).entryDate) };
  const records = new Map();
  for (const photo of await database.read((db) => readPhotos(db, days))) {
    records.set(await copyIdOf(photo.id, ports.crypto.sha256), photo);
  }

  const arrivals = [];
  for (const copy of copies) {
    const record = records.get(copy.copyId);
    const outcome = await fetchCopy(ports, { ...install, photoId: copy.copyId }, record);
    arrivals.push({ ...copy, ...outcome, record, photoId: record?.id ?? copy.copyId });
  }
  return arrivals;
}

/** There are no `bytes` if the photo is here already, or its copy has gone since it was listed. */
async function fetchCopy({ crypto, files, photoStore }, request, record) {
  if (record && !record.missing && (await files.exists(files.documentUri(record.localUri)))) {
    return { state: "returned" };
  }
  try {
    const bytes = await photoStore.download(request);
    return { state: "returned", bytes, contentHash: await crypto.sha256(bytes) };
  } catch (error) {
    if (error.reason === "absent") return { state: "lost" };
    throw error;
  }
}

/** False if the person has stopped the recovery meanwhile. */
async function storeArrivals({ ports: { files }, settings }, tx, arrivals) {
  if (!(await markCopies(tx, arrivals))) return false;

  const photos = [];
  for (const { photoId, entryDate, record, bytes, contentHash } of arrivals) {
    if (!bytes) continue;
    const { width = 0, height = 0 } = imageDimensionsFromData(bytes) ?? {};
    const photo = photoSchema.parse({
      ...(record ?? { id: photoId, entryDate, contentHash, createdAt: tx.now }),
      width,
      height,
      missing: false,
      remoteKey: null,
      backupState: firstBackupState(settings.getState()),
    });
    // Written inside the transaction, so that it cannot land after everything was deleted.
    await files.write(files.documentUri(photo.localUri), bytes);
    photos.push(photo);
  }
  for (const date of new Set(photos.map((photo) => photo.entryDate))) await ensureEntry(tx, date);
  await putPhotos(tx, photos);
  return true;
}
