import { setTimeout as pause } from "node:timers/promises";
import { readRecoveryCode, tryBackupNow, turnBackupOn } from "../../actions/backup";
import { eraseEverything } from "../../actions/erase";
import { endRecovery, removeOldCopies, startRecovery } from "../../actions/photoRecovery";
import { ownInstallOf } from "../../backup/installs";
import { createMemoryPhotoStore } from "../../dev/standIns/memoryPhotoStore";
import { recoveryCodeOf } from "../../domain/backup/recoveryCode";
import { recoveryTallyQuery } from "../../storage/photoRecovery";
import { anInstall, eventually } from "../../test/backup";
import {
  expectCopiesOf,
  expectStates,
  holdNext,
  openBackupJournal,
  photosIn,
  restartWithBackup,
  storePhotos,
} from "../../test/backupPhone";
import { stored } from "../../test/journal";
import { aPhoto, anEntry } from "../../test/records";

const DATES = ["2024-02-29", "2025-03-03", "2025-03-04"];
const ALL_UPLOADED = DATES.map(() => "uploaded");

let store, oldPhone, newPhone, photos, code;

beforeEach(async () => {
  store = createMemoryPhotoStore();
  [oldPhone, newPhone] = [await openBackupJournal(store), await openBackupJournal(store)];
  photos = await storePhotos(oldPhone, DATES);
  await turnBackupOn(oldPhone);
  await expectStates(oldPhone, ALL_UPLOADED);
  code = await readRecoveryCode(oldPhone);
});

const expectTally = (journal, tally) =>
  eventually(async () => expect(await stored(journal, recoveryTallyQuery)).toMatchObject(tally));

const bytesOf = ({ ports: { files } }, { localUri }) => files.read(files.documentUri(localUri));

test("the code alone returns each photo to its day, and the phone keeps its own id", async () => {
  const { installId } = newPhone.settings.getState();
  await startRecovery(newPhone, code);
  await expectTally(newPhone, { total: 3, returned: 3 });

  expect(await photosIn(newPhone)).toMatchObject(
    photos.map(({ id, entryDate }) => ({ id, entryDate, width: 640, height: 480 })),
  );
  for (const photo of photos) expect(await bytesOf(newPhone, photo)).toEqual(photo.bytes);
  expect(newPhone.settings.getState()).toMatchObject({ installId, photoBackup: false });
});

test("records from an export get their files, and what is not there is counted", async () => {
  const [odd] = await storePhotos(oldPhone, [DATES[0]], { id: "p-1", localUri: "photos/p-1.jpg" });
  await expectStates(oldPhone, [...ALL_UPLOADED, "uploaded"]);
  const restored = await openBackupJournal(store, {
    entries: DATES.map((date) => anEntry(date)),
    photos: [...photos, odd, aPhoto(DATES[1])].map((photo) => ({ ...photo, missing: true })),
  });
  const held = holdNext(store, "download");
  await startRecovery(restored, code);
  await store.deletePhoto({ ...(await ownInstallOf(oldPhone)), photoId: photos[1].id });
  held.release();

  await expectTally(restored, { waiting: 0, returned: 3, lost: 1, stillMissing: 1 });
  expect(await photosIn(restored)).toHaveLength(5);
  expect(await bytesOf(restored, odd)).toEqual(odd.bytes);
});

test("a wrong id or key is refused, and nothing is kept of it", async () => {
  const { installId } = oldPhone.settings.getState();
  for (const install of [anInstall(), { ...anInstall(), installId }]) {
    await expect(startRecovery(newPhone, recoveryCodeOf(install))).rejects.toThrow(
      "No photos were found for that code.",
    );
  }
  expect(await newPhone.ports.secrets.names()).toEqual([]);
});

test("a full disk is shown, and loses no photo", async () => {
  jest.spyOn(newPhone.ports.files, "write").mockRejectedValueOnce(new Error("No space"));
  await startRecovery(newPhone, code);
  await expectTally(newPhone, { waiting: 3, problem: "unsaved" });
  await tryBackupNow(newPhone);
  await expectTally(newPhone, { returned: 3, problem: null });
});

test.each([
  ["stopping", endRecovery],
  [
    "deleting all data",
    async () => {
      await eraseEverything(newPhone);
      newPhone = await restartWithBackup(newPhone);
    },
  ],
])("after %s, a photo that was on its way does not arrive", async (_, act) => {
  const held = holdNext(store, "download");
  await startRecovery(newPhone, code);
  await held.begun;
  await act(newPhone);
  held.release();
  await pause(50);

  const { files, secrets } = newPhone.ports;
  expect(await photosIn(newPhone)).toEqual([]);
  expect(await files.list(files.documentUri("photos"))).toEqual([]);
  expect(await secrets.names()).toEqual([]);
});

test("the old copies go only once this phone has backed up every one of them", async () => {
  await startRecovery(newPhone, code);
  await expectTally(newPhone, { returned: 3, unsent: 3 });
  await expect(removeOldCopies(newPhone)).rejects.toThrow("not safe here yet");

  await turnBackupOn(newPhone);
  await expectTally(newPhone, { unsent: 0 });
  photos.push(...(await storePhotos(oldPhone, ["2025-03-05"])));
  await expectCopiesOf(oldPhone, photos);
  await expect(removeOldCopies(newPhone)).rejects.toThrow("not safe here yet");

  await expectTally(newPhone, { returned: 4, unsent: 0 });
  await removeOldCopies(newPhone);
  await expectCopiesOf(oldPhone, []);
  await expectCopiesOf(newPhone, photos);
});

test("wiping the old phone leaves the new phone's backup alone", async () => {
  const old = await ownInstallOf(oldPhone);
  await turnBackupOn(newPhone);
  await startRecovery(newPhone, code);
  await expectStates(newPhone, ALL_UPLOADED);

  await eraseEverything(oldPhone);
  await expectCopiesOf(await restartWithBackup(oldPhone), [], old);
  await expectCopiesOf(newPhone, photos);
});

test("a phone's own code brings back a lost file, and never removes its own backup", async () => {
  const { files } = oldPhone.ports;
  await files.remove(files.documentUri(photos[0].localUri));
  await startRecovery(oldPhone, code);
  await expectTally(oldPhone, { returned: 3, unsent: 0 });

  expect(await bytesOf(oldPhone, photos[0])).toEqual(photos[0].bytes);
  await expect(removeOldCopies(oldPhone)).rejects.toThrow("old phone’s recovery code");
  await expectCopiesOf(oldPhone, photos);
});
