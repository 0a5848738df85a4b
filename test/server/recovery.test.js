import { startRecovery } from "../../actions/photoRecovery";
import { recoveryCodeOf } from "../../domain/backup/recoveryCode";
import { shiftDate } from "../../domain/days";
import { createHttpPhotoStore } from "../../server/httpPhotoStore";
import { recoveryTallyQuery } from "../../storage/photoRecovery";
import { anInstall, anUpload, eventually, inLanes } from "../backup";
import { openBackupJournal, photosIn, restartWithBackup } from "../backupPhone";
import { stored } from "../journal";
import { createDatabase } from "./harness";

let database;
beforeAll(async () => {
  database = await createDatabase();
});
afterAll(() => database.drop());

const lineOf = (id, date, bytes) => `${id} ${date} ${Buffer.from(bytes).toString("hex")}`;

test("1,200 photos, interrupted at 300, each return once to their day, and the missing are counted", async () => {
  const server = await database.startServer();
  const old = anInstall();
  const photos = Array.from({ length: 1200 }, (_, index) => ({
    ...old,
    ...anUpload({ entryDate: shiftDate("2025-01-01", Math.floor(index / 2)) }),
  }));
  await inLanes(8, photos, (photo) => server.status("PUT", photo));

  const store = createHttpPhotoStore(server.url);
  let downloads = 0;
  let phone = await openBackupJournal({
    ...store,
    // The call after the 300th hangs, until the app is closed.
    download: (request) => (++downloads === 301 ? new Promise(() => {}) : store.download(request)),
  });
  await startRecovery(phone, recoveryCodeOf(old));
  await eventually(() => expect(downloads).toBe(301));
  expect(await stored(phone, recoveryTallyQuery)).toMatchObject({ total: 1200, returned: 300 });

  for (const photo of photos.splice(0, 2)) await server.status("DELETE", photo);
  phone = await restartWithBackup(phone);
  await eventually(async () =>
    expect(await stored(phone, recoveryTallyQuery)).toMatchObject({ returned: 1198, lost: 2 }),
  );

  const { files } = phone.ports;
  const returned = [];
  for (const { id, entryDate, localUri } of await photosIn(phone)) {
    returned.push(lineOf(id, entryDate, await files.read(files.documentUri(localUri))));
  }
  expect(returned.sort()).toEqual(
    photos.map(({ photoId, entryDate, bytes }) => lineOf(photoId, entryDate, bytes)).sort(),
  );
  expect(downloads).toBe(1201);
}, 180_000);
