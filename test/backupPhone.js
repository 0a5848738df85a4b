import { followBackup } from "../backup/followBackup";
import { ownInstallOf } from "../backup/installs";
import { createMemoryPhotoStore } from "../dev/standIns/memoryPhotoStore";
import { ensureEntry } from "../storage/entries";
import { putPhotos } from "../storage/photos";
import { aJpeg, eventually, listAll } from "./backup";
import { aPhone, openTestJournal, restart } from "./journal";
import { aPhoto } from "./records";

/** A journal whose followers talk to `photoStore`. */
export const openBackupJournal = (photoStore = createMemoryPhotoStore(), records) =>
  openTestJournal({ ports: { ...aPhone(), photoStore }, followers: [followBackup], records });

export const restartWithBackup = (journal) => restart(journal, [followBackup]);

/** Stores a photo and its file for each date. Resolves to their records, with their `bytes`. */
export async function storePhotos({ database, ports: { files } }, dates, fields) {
  const photos = dates.map((date) => aPhoto(date, { missing: false, bytes: aJpeg(), ...fields }));
  for (const { localUri, bytes } of photos) await files.write(files.documentUri(localUri), bytes);
  await database.write(async (tx) => {
    for (const date of dates) await ensureEntry(tx, date);
    await putPhotos(tx, photos);
  });
  return photos;
}

export const photosIn = ({ database }) =>
  database.read((db) => db.all("SELECT * FROM photos ORDER BY entryDate, id"));

/** Waits until the photos, oldest first, are in these states. */
export const expectStates = (journal, states) =>
  eventually(async () =>
    expect((await photosIn(journal)).map(({ backupState }) => backupState)).toEqual(states),
  );

/** Waits until the backup, this phone's own unless another is given, holds just these photos. */
export const expectCopiesOf = (journal, photos, install) =>
  eventually(async () => {
    const copies = await listAll(
      journal.ports.photoStore,
      install ?? (await ownInstallOf(journal)),
    );
    expect(copies.map(({ id }) => id)).toEqual(photos.map(({ id }) => id).sort());
  });

/** Holds the store's next `call` until `release`. `begun` resolves once the call is made. */
export function holdNext(store, call) {
  const real = store[call];
  const held = {};
  const released = new Promise((resolve) => (held.release = resolve));
  held.begun = new Promise((begin) => {
    store[call] = async (request) => {
      store[call] = real;
      begin();
      await released;
      return real(request);
    };
  });
  return held;
}
