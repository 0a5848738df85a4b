import { setTimeout as pause } from "node:timers/promises";
import { removeAllCopies, tryBackupNow, turnBackupOff, turnBackupOn } from "../../actions/backup";
import { eraseEverything } from "../../actions/erase";
import { eraseEntry } from "../../actions/eraseEntry";
import { removePhoto } from "../../actions/photos";
import { ownInstallOf } from "../../backup/installs";
import { PhotoStoreError } from "../../backup/photoStore";
import { createMemoryPhotoStore } from "../../dev/standIns/memoryPhotoStore";
import { backupTallyQuery } from "../../storage/photoCopies";
import { eventually } from "../../test/backup";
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

const [MONDAY, TUESDAY, WEDNESDAY] = ["2025-03-03", "2025-03-04", "2025-03-05"];

let mode, store, upload, journal;

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
  mode = "ok";
  store = createMemoryPhotoStore(() => mode);
  upload = jest.spyOn(store, "upload");
  journal = await openBackupJournal(store);
});
afterEach(() => jest.useRealTimers());

/** Time for whatever should not happen to happen. */
const aMoment = () => pause(50);

async function backedUp(dates) {
  const photos = await storePhotos(journal, dates);
  await turnBackupOn(journal);
  await expectStates(journal, Array(dates.length).fill("uploaded"));
  return photos;
}

async function expectNextTryAfter(seconds) {
  await aMoment();
  upload.mockClear();
  jest.advanceTimersByTime(seconds * 1000 - 1);
  await aMoment();
  expect(upload).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  await eventually(() => expect(upload).toHaveBeenCalledTimes(1));
}

test("nothing leaves the phone until backup is turned on, and then all that is there does", async () => {
  const photos = await storePhotos(journal, [MONDAY, TUESDAY]);
  await aMoment();
  expect(upload).not.toHaveBeenCalled();
  expect(await journal.ports.secrets.names()).toEqual([]);

  await Promise.all([turnBackupOn(journal), turnBackupOn(journal)]);
  await expectStates(journal, ["uploaded", "uploaded"]);
  await expectCopiesOf(journal, photos);
  const { installId } = journal.settings.getState();
  expect((await photosIn(journal))[0].remoteKey).toBe(`${installId}/${photos[0].id}`);
  expect(upload).toHaveBeenCalledTimes(2);
});

test("offline a photo stays pending, also over a restart, and goes up with the connection", async () => {
  await turnBackupOn(journal);
  journal.ports.network.set(false);
  await storePhotos(journal, [MONDAY], { backupState: "pending" });
  journal = await restartWithBackup(journal);
  await aMoment();
  expect(upload).not.toHaveBeenCalled();
  await expectStates(journal, ["pending"]);

  journal.ports.network.set(true);
  await expectStates(journal, ["uploaded"]);
});

test.each(["offline", "refuse"])(
  "in the store's %s mode it waits 5 s, 30 s, 2 min and then every 10 min",
  async (failing) => {
    await turnBackupOn(journal);
    await aMoment();
    mode = failing;
    await storePhotos(journal, [MONDAY]);
    await expectStates(journal, ["failed"]);
    for (const seconds of [5, 30, 120, 600]) await expectNextTryAfter(seconds);

    await aMoment();
    mode = "ok";
    await expectNextTryAfter(600);
    await expectStates(journal, ["uploaded"]);

    mode = failing;
    await storePhotos(journal, [TUESDAY]);
    await expectStates(journal, ["uploaded", "failed"]);
    await expectNextTryAfter(5);
  },
);

test("a photo that gets through starts the waits again from 5 s", async () => {
  const cutOff = new PhotoStoreError("unreachable");
  upload
    .mockRejectedValueOnce(cutOff)
    .mockResolvedValueOnce({ remoteKey: "kept" })
    .mockRejectedValueOnce(cutOff);
  await turnBackupOn(journal);
  await aMoment();
  await storePhotos(journal, [MONDAY, TUESDAY]);
  await expectStates(journal, ["pending", "failed"]);
  await aMoment();
  jest.advanceTimersByTime(5000);
  await eventually(() => expect(upload).toHaveBeenCalledTimes(3));
  await expectNextTryAfter(5);
});

test("Retry-After holds through a change of network", async () => {
  await turnBackupOn(journal);
  upload.mockRejectedValueOnce(new PhotoStoreError("busy", { retryAfter: 90_000 }));
  await storePhotos(journal, [MONDAY]);
  await expectStates(journal, ["failed"]);
  await aMoment();
  journal.ports.network.set(false);
  journal.ports.network.set(true);
  await expectNextTryAfter(90);
  await expectStates(journal, ["uploaded"]);
});

test.each([
  ["Try now", tryBackupNow],
  ["a restart", async () => (journal = await restartWithBackup(journal))],
])("%s ends the wait", async (_, act) => {
  mode = "offline";
  await storePhotos(journal, [MONDAY]);
  await turnBackupOn(journal);
  await expectStates(journal, ["failed"]);
  mode = "ok";
  await act(journal);
  await expectStates(journal, ["uploaded"]);
});

test("a refused or unreadable photo holds up no other, and says why", async () => {
  await storePhotos(journal, [MONDAY]);
  await storePhotos(journal, [TUESDAY], { bytes: new Uint8Array(9) });
  const [lost] = await storePhotos(journal, [WEDNESDAY]);
  await journal.ports.files.remove(journal.ports.files.documentUri(lost.localUri));
  await turnBackupOn(journal);
  await expectStates(journal, ["uploaded", "failed", "failed"]);

  await storePhotos(journal, ["2025-03-06"]);
  await expectStates(journal, ["uploaded", "failed", "failed", "uploaded"]);
  expect(await stored(journal, backupTallyQuery)).toMatchObject({
    total: 4,
    uploaded: 2,
    problems: [
      { problem: "refused", count: 1 },
      { problem: "unreadable", count: 1 },
    ],
  });
});

test("a photo that always times out goes to the back of the queue", async () => {
  const [, stuck] = await storePhotos(journal, [MONDAY, TUESDAY]);
  upload.mockImplementation(async ({ photoId }) => {
    if (photoId === stuck.id) throw new PhotoStoreError("unreachable");
    return { remoteKey: photoId };
  });
  await turnBackupOn(journal);
  await expectStates(journal, ["pending", "failed"]);
  await aMoment();
  jest.advanceTimersByTime(5000);
  await expectStates(journal, ["uploaded", "failed"]);
});

test("a photo or an entry removed offline loses its copy later, even with backup off", async () => {
  const [removed, , kept] = await backedUp([MONDAY, TUESDAY, WEDNESDAY]);
  await turnBackupOff(journal);
  journal.ports.network.set(false);
  await removePhoto(journal, removed);
  await eraseEntry(journal, TUESDAY);
  journal = await restartWithBackup(journal);
  journal.ports.network.set(true);
  await expectCopiesOf(journal, [kept]);
});

test("a photo removed during its upload leaves no copy", async () => {
  const held = holdNext(store, "upload");
  const [photo] = await storePhotos(journal, [MONDAY]);
  await turnBackupOn(journal);
  await held.begun;
  await removePhoto(journal, photo);
  held.release();
  await eventually(async () => expect((await stored(journal, backupTallyQuery)).copies).toBe(0));
  expect(upload).toHaveBeenCalledTimes(1);
  await expectCopiesOf(journal, []);
});

test("turning backup off stops after the photo that is on its way", async () => {
  const held = holdNext(store, "upload");
  await storePhotos(journal, [MONDAY, TUESDAY]);
  await turnBackupOn(journal);
  await held.begun;
  await turnBackupOff(journal);
  held.release();
  await expectStates(journal, ["none", "uploaded"]);
  await aMoment();
  expect(upload).toHaveBeenCalledTimes(1);
});

test("a removal of all copies that is still waiting cannot touch a new backup", async () => {
  const photos = await backedUp([MONDAY]);
  const old = await ownInstallOf(journal);
  journal.ports.network.set(false);
  await turnBackupOff(journal);
  await removeAllCopies(journal);
  await expectStates(journal, ["none"]);
  await turnBackupOn(journal);

  journal.ports.network.set(true);
  await expectCopiesOf(journal, [], old);
  await expectCopiesOf(journal, photos);
});

test("deleting all data during an upload removes that copy too, and then the ticket", async () => {
  await backedUp([MONDAY]);
  const install = await ownInstallOf(journal);
  mode = "slow";
  await storePhotos(journal, [TUESDAY]);
  await eventually(() => expect(upload).toHaveBeenCalledTimes(2));
  mode = "ok";
  await eraseEverything(journal);
  journal = await restartWithBackup(journal);
  await aMoment();

  jest.advanceTimersByTime(3000);
  await upload.mock.results[1].value;
  await eventually(async () => expect(await journal.ports.secrets.names()).toEqual([]));
  await expectCopiesOf(journal, [], install);
  expect(await photosIn(journal)).toEqual([]);
});

test("a journal that moved to a new phone without its key begins a backup of its own", async () => {
  const photos = await backedUp([MONDAY]);
  const old = await ownInstallOf(journal);
  for (const name of await journal.ports.secrets.names()) await journal.ports.secrets.remove(name);
  journal = await restartWithBackup(journal);

  await expectCopiesOf(journal, photos);
  await expectCopiesOf(journal, photos, old);
  expect(journal.settings.getState().installId).not.toBe(old.installId);
});
