// zip.js uses what its platform offers, so here it is offered only what a phone has.
import { writeExport } from "../../actions/exports";
import { sampleJournal } from "../../dev/samples";
import { checkExport } from "../../domain/formats/checkExport";
import { readJournalFile } from "../../domain/formats/readJournalFile";
import { Cancelled } from "../../domain/progress";
import { openTestJournal } from "../../test/journal";
import { aFile, aPicture, exported, givePictures } from "../../test/journalFiles";

jest.mock("@zip.js/zip.js/index-native.js", () => {
  const lacking = /^(Blob|Response|crypto|structuredClone|\w+Stream)$/;
  for (const name of Object.getOwnPropertyNames(globalThis)) {
    if (lacking.test(name)) delete globalThis[name];
  }
  jest.requireActual("expo/virtual/streams");
  return jest.requireActual("@zip.js/zip.js/index-native.js");
});

async function openSample() {
  const sizes = { days: 300, habits: 2, photos: 3, events: 2 };
  const records = await checkExport(sampleJournal({ today: "2025-03-07", ...sizes }));
  const journal = await openTestJournal({ records });
  await givePictures(journal, records.photos);
  return { records, journal };
}

const cancellingIn = (cancelled) => async (stage) => {
  if (stage === cancelled) throw new Cancelled();
};

test("an archive is written and read back", async () => {
  const { records, journal } = await openSample();
  const reading = await readJournalFile(aFile(await exported(journal, "zip")));
  expect(reading.records.entries).toEqual(records.entries);
  for (const photo of records.photos) {
    expect(await reading.photoFileOf(photo).bytes()).toEqual(aPicture(photo.id));
  }
});

test("writing and reading can be cancelled", async () => {
  const { journal } = await openSample();
  const file = aFile(await exported(journal, "zip"));
  const [writing, report] = ["Writing the journal", "Reading the file"].map(cancellingIn);
  await expect(writeExport(journal, "zip", writing)).rejects.toThrow(Cancelled);
  await expect(readJournalFile(file, { report })).rejects.toThrow(Cancelled);
});

test.each([0, 0.3, 0.99])(
  "a disk that fills at %d of an archive fails the export",
  async (share) => {
    const { journal } = await openSample();
    let room = (await exported(journal, "zip")).length * share;
    async function write({ length }) {
      if ((room -= length) < 0) throw new Error("The disk is full.");
    }
    journal.ports.files.openWriter = async () => ({ write, close: async () => {} });
    await expect(writeExport(journal, "zip")).rejects.toThrow("full");
  },
);
