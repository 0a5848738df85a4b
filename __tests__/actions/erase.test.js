import { turnBackupOn } from "../../actions/backup";
import { rateDay } from "../../actions/entries";
import { eraseEverything } from "../../actions/erase";
import { eraseEntry } from "../../actions/eraseEntry";
import { writeExport } from "../../actions/exports";
import { followTypedNotes } from "../../actions/followTypedNotes";
import { choosePin } from "../../actions/lock";
import { storeNote, typeNote } from "../../actions/notes";
import { followBackup } from "../../backup/followBackup";
import { ownInstallOf } from "../../backup/installs";
import { readRemovalTickets } from "../../backup/removalTickets";
import { createMemoryPhotoStore } from "../../dev/standIns/memoryPhotoStore";
import { shiftDate } from "../../domain/days";
import { JournalClosed } from "../../storage/database";
import { recordCountsQuery } from "../../storage/records";
import { eventually } from "../../test/backup";
import { aPhone, openTestJournal, restart, stored } from "../../test/journal";
import { aPicture, filesHolding } from "../../test/journalFiles";
import { killable } from "../../test/killedApp";
import { aHabit, aPhoto, aTag, anEntry } from "../../test/records";

const DATE = "2025-03-03";
const SECRET = "the quince";

/** A phone with something private in every place that can hold it. */
async function aLivedInJournal() {
  const photo = aPhoto(DATE);
  const journal = await openTestJournal({
    ports: { ...aPhone(), photoStore: createMemoryPhotoStore(), imageCache: { clear: jest.fn() } },
    records: {
      entries: [anEntry(DATE, { noteHtml: SECRET })],
      tags: [aTag(SECRET)],
      habits: [aHabit(SECRET)],
      photos: [photo],
    },
  });
  const { files, notifier } = journal.ports;
  const leftovers = ["ImagePicker/a", "ImageManipulator/b", "Camera/c", "DocumentPicker/d"];
  for (const uri of [files.documentUri(photo.localUri), ...leftovers.map(files.cacheUri)]) {
    await files.write(uri, aPicture(SECRET));
  }
  await writeExport(journal, "json");
  await journal.settings.update({ onboarded: true, theme: "dark" });
  await notifier.schedule("daily", new Date("2025-03-08"), "none", {});
  await choosePin(journal, "1234");
  await turnBackupOn(journal);
  return { journal, install: await ownInstallOf(journal) };
}

async function expectOnlyTicket(journal, install) {
  const { ports, settings } = journal;
  expect(filesHolding(ports, SECRET)).toEqual([]);
  expect(settings.getState()).toMatchObject({
    onboarded: false,
    theme: "system",
    lockEnabled: false,
  });
  expect(settings.getState().installId).not.toBe(install.installId);
  expect(await ports.keyValue.getAllKeys()).toEqual(["dayhue.settings"]);
  expect(await ports.secrets.names()).toHaveLength(1);
  expect(await readRemovalTickets(ports)).toEqual([install]);
  expect(ports.notifier.plan.getState()).toEqual([]);
  expect(ports.imageCache.clear).toHaveBeenCalled();
}

/** With modules of its own, whose queues die with it. */
function finishInOwnApp(ports) {
  let finishing;
  jest.isolateModules(() => (finishing = require("../../actions/erase").finishErasing(ports)));
  return finishing;
}

test("killed at any step, the next start finishes the wipe", async () => {
  let step = 0;
  for (let gotThrough = false; !gotThrough; step++) {
    const { journal, install } = await aLivedInJournal();
    await eraseEverything(journal);
    await journal.close();
    const { ports, killAt } = killable(journal.ports);
    gotThrough = await killAt(step, () => finishInOwnApp(ports));
    await expectOnlyTicket(await restart(journal), install);
  }
  expect(step).toBeGreaterThan(15);
});

test("a step that fails is told, and trying again finishes", async () => {
  const { journal, install } = await aLivedInJournal();
  jest.spyOn(journal.ports.files, "remove").mockRejectedValueOnce(new Error("busy"));
  await eraseEverything(journal);
  await expect(restart(journal)).rejects.toThrow("not all deleted yet");
  await expectOnlyTicket(await restart(journal), install);
});

test("a waiting autosave brings nothing back, and the new journal lasts", async () => {
  const { journal: first, install } = await aLivedInJournal();
  const old = await restart(first, [followTypedNotes]);
  typeNote(old, "2025-03-04", SECRET);
  await eraseEverything(old);
  const journal = await restart(old);

  typeNote(old, "2025-03-05", SECRET);
  await expect(storeNote(old, "2025-03-05")).rejects.toThrow(JournalClosed);
  await expectOnlyTicket(journal, install);
  await rateDay(journal, DATE, 7);
  expect(await stored(await restart(journal), recordCountsQuery)).toMatchObject({ entries: 1 });
});

test("offline, the uploaded photos go when the network returns", async () => {
  const { journal: first, install } = await aLivedInJournal();
  const { network, photoStore, secrets } = first.ports;
  const copies = async () => (await photoStore.list(install)).photos.length;
  const old = await restart(first, [followBackup]);
  await eventually(async () => expect(await copies()).toBe(1));

  network.set(false);
  await eraseEverything(old);
  await expectOnlyTicket(await restart(old, [followBackup]), install);
  expect(await copies()).toBe(1);

  network.set(true);
  await eventually(async () => expect(await secrets.names()).toEqual([]));
  expect(await copies()).toBe(0);
});

test("no byte of one deleted entry stays, nor of its earlier wordings", async () => {
  const entries = Array.from({ length: 300 }, (_, i) =>
    anEntry(shiftDate(DATE, i - 150), { noteHtml: "An ordinary day. ".repeat(10) }),
  );
  const journal = await openTestJournal({ records: { entries } });
  for (const length of [1, 40, 3000, 5]) {
    typeNote(journal, DATE, `${SECRET} `.repeat(length));
    await storeNote(journal, DATE);
  }
  expect(filesHolding(journal.ports, SECRET)).toEqual(["dayhue.db"]);
  await writeExport(journal, "json");

  await eraseEntry(journal, DATE);
  expect(filesHolding(journal.ports, SECRET)).toEqual([]);
});
