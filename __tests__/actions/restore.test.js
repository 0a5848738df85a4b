import { zipSync } from "fflate";
import { openJournal } from "../../actions/openJournal";
import { acceptOffer } from "../../actions/restore";
import { Cancelled } from "../../domain/progress";
import { openTestJournal } from "../../test/journal";
import {
  aPicture,
  bytesOf,
  exportedJson,
  filesHolding,
  pick,
  restore,
} from "../../test/journalFiles";
import { killable } from "../../test/killedApp";
import { aCheckIn, aHabit, aPhoto, anEntry, anExport } from "../../test/records";

const walk = aHabit("Walk");
const photo = aPhoto("2025-03-03", { backupState: "uploaded", remoteKey: "another/phone" });
const file = anExport({
  entries: [anEntry("2025-03-03", { rating: 4 })],
  habits: [walk],
  checkIns: [aCheckIn(walk, "2025-03-04")],
  photos: [photo],
  settings: { theme: "dark", weekStart: 0, reminderTime: "21:00", photoBackup: true },
});
const own = { entries: [anEntry("2025-03-06", { rating: 9 })] };

const archiveOf = (json, path = photo.localUri, picture = aPicture("the sea")) =>
  zipSync({ "dayhue.json": bytesOf(json), [path]: picture }, { level: 0 });
const archive = archiveOf(file);

afterEach(() => jest.useRealTimers());

test("a preview counts what the file holds and would do, and writes nothing", async () => {
  const journal = await openTestJournal({
    records: { entries: [anEntry("2025-03-03", { rating: 9 })] },
  });
  const before = await exportedJson(journal);
  const offer = await pick(journal, archive);
  await offer.discard();

  expect(offer.contents).toMatchObject({ firstDate: "2025-03-03", counts: { entries: 1 } });
  expect(offer.outcome).toMatchObject({ clashes: 1, added: { entries: 0, habits: 1, photos: 1 } });
  expect(await exportedJson(journal)).toEqual(before);
  expect(filesHolding(journal.ports, "the sea")).toEqual([]);
});

test("only an empty journal takes the file's settings, and never its backup", async () => {
  const [empty, used] = [await openTestJournal(), await openTestJournal({ records: own })];
  const [emptyBefore, usedBefore] = [empty.settings.getState(), used.settings.getState()];
  await restore(empty, file);
  await restore(used, file);

  const taken = { theme: "dark", weekStart: 0, reminderTime: "21:00", onboarded: true };
  expect(empty.settings.getState()).toEqual({ ...emptyBefore, ...taken });
  expect(used.settings.getState()).toEqual({ ...usedBefore, onboarded: true });
});

describe("photos", () => {
  test("come without pictures from the JSON, and the archive then fills them in", async () => {
    const journal = await openTestJournal();
    await journal.settings.update({ photoBackup: true });
    expect(await restore(journal, file)).toMatchObject({ photosWithoutPicture: 1 });
    expect((await exportedJson(journal)).photos).toMatchObject([
      { missing: true, backupState: "none" },
    ]);

    await restore(journal, archive);
    await restore(journal, file);
    expect((await exportedJson(journal)).photos).toMatchObject([
      { id: photo.id, missing: false, backupState: "pending", remoteKey: null },
    ]);
    expect(filesHolding(journal.ports, "the sea")).toEqual([`documents/${photo.localUri}`]);
  });

  test("are known again by day and content", async () => {
    const journal = await openTestJournal();
    const renamed = aPhoto("2025-03-03");
    await restore(journal, archive);
    const again = archiveOf({ ...file, photos: [renamed] }, renamed.localUri);
    expect(await restore(journal, again)).toMatchObject({ hasChanges: false });
  });

  test("get a UUID if they lack one, and a draft if their day has no entry", async () => {
    const journal = await openTestJournal();
    const foreign = anExport({ photos: [aPhoto("2025-03-05", { id: "p1" })] });
    await restore(journal, foreign);
    await restore(journal, archiveOf(foreign, "photos/p1.jpg"));
    expect(await exportedJson(journal)).toMatchObject({
      entries: [{ date: "2025-03-05", status: "draft" }],
      photos: [{ id: expect.stringMatching(/^[\da-f-]{36}$/), missing: false }],
    });
  });

  test("that are damaged are named, and keep nothing else out", async () => {
    const journal = await openTestJournal();
    const damaged = Buffer.from(archive);
    damaged.write("the sky", damaged.indexOf("the sea"));
    expect(await restore(journal, damaged)).toMatchObject({
      added: { entries: 1, photos: 0 },
      leftOut: [{ what: "Photo of 2025-03-03", why: "its picture is damaged." }],
    });
  });

  test("are never written to a path that the file names", async () => {
    const journal = await openTestJournal();
    const stray = aPhoto("2025-03-03", { id: "../stray", localUri: "photos/../stray.jpg" });
    await restore(journal, archiveOf({ ...file, photos: [stray] }, stray.localUri));
    expect(filesHolding(journal.ports, "the sea")).toEqual([]);
  });
});

describe("a restore that does not get through", () => {
  test("on a full disk leaves no record, setting or picture", async () => {
    const journal = await openTestJournal();
    const before = await exportedJson(journal);
    journal.ports.sqlite.failOnce(/INTO checkIns/);
    await expect(restore(journal, archive)).rejects.toThrow("full");
    expect(await exportedJson(journal)).toEqual(before);
    expect(filesHolding(journal.ports, "the sea")).toEqual([]);
  });

  test("because it is cancelled, at any step, changes nothing", async () => {
    const journal = await openTestJournal({ records: own });
    const before = await exportedJson(journal);
    const counter = jest.fn();
    await restore(await openTestJournal({ records: own }), archive, counter);
    expect(counter.mock.calls.length).toBeGreaterThan(5);

    for (let steps of counter.mock.calls.keys()) {
      const report = () => (steps-- === 0 ? Promise.reject(new Cancelled()) : null);
      await expect(restore(journal, archive, report)).rejects.toThrow(Cancelled);
      expect(await exportedJson(journal)).toEqual(before);
      expect(filesHolding(journal.ports, "the sea")).toEqual([]);
    }
  });

  test("because the app is killed, at any step, is all in or all out, and can be done again", async () => {
    // A killed app's timers never fire.
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    const model = await openTestJournal({ records: own });
    const before = await exportedJson(model);
    await restore(model, archive);
    const after = await exportedJson(model);

    let step = 0;
    for (let gotThrough = false; !gotThrough; step++) {
      const { ports: phone, close } = await openTestJournal({ records: own });
      await close();
      const { ports, killAt } = killable(phone);
      const doomed = await openJournal(ports);
      const offer = await pick({ ...doomed, ports: phone }, archive);
      gotThrough = await killAt(step, () => acceptOffer(doomed, offer));
      await offer.discard();

      const journal = await openTestJournal({ ports: phone });
      expect([before, after]).toContainEqual(await exportedJson(journal));
      await restore(journal, archive);
      expect(await exportedJson(journal)).toEqual(after);
    }
    expect(step).toBeGreaterThan(15);
  });
});
