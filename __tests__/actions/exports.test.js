import * as fc from "fast-check";
import { eraseEverything } from "../../actions/erase";
import { writeExport } from "../../actions/exports";
import { clearLeftoverFiles } from "../../actions/leftoverFiles";
import { SECRET_NAMES } from "../../constants/secretNames";
import { sampleJournal } from "../../dev/samples";
import { checkExport } from "../../domain/formats/checkExport";
import { noteFromText } from "../../domain/notes/text";
import { Cancelled } from "../../domain/progress";
import { openTestJournal, restart } from "../../test/journal";
import {
  aPicture,
  exported,
  exportedJson,
  filesHolding,
  givePictures,
  restore,
} from "../../test/journalFiles";
import { anEntry } from "../../test/records";

const AWKWARD = [
  ..."\"'\\<>&=%_,;\n\r\t\0\u2028\ufeff\u202e",
  "&amp;",
  "<b>",
  "👩‍👩‍👧",
  "e\u0301",
  "日本",
  "null",
];
const awkwardText = (maxLength) =>
  fc.string({
    unit: fc.oneof(
      fc.constantFrom(...AWKWARD),
      fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
    ),
    maxLength,
  });

const journals = fc
  .record({
    seed: fc.string(),
    days: fc.integer({ min: 10, max: 600 }),
    notes: fc.array(awkwardText(40), { minLength: 3 }),
    name: awkwardText(5),
  })
  .map(({ notes, name, ...sizes }) => {
    const sample = sampleJournal({
      today: "2025-03-07",
      habits: 5,
      photos: 3,
      events: 6,
      ...sizes,
    });
    const note = (i) => notes[i % notes.length];
    const renamed = (list) => list.map((record, i) => ({ ...record, name: `${i}: ${name}` }));
    return {
      ...sample,
      entries: sample.entries.map((entry, i) => ({
        ...entry,
        noteHtml: i % 2 ? noteFromText(note(i)) : note(i),
      })),
      events: sample.events.map((event, i) => ({ ...event, title: `?${name}`, note: note(i) })),
      photos: sample.photos.map((photo) => ({ ...photo, contentHash: photo.id })),
      tags: renamed(sample.tags),
      habits: renamed(sample.habits),
      locations: renamed(sample.locations),
    };
  });

test("export, wipe, restore and export again gives the same journal", async () => {
  const property = fc.asyncProperty(journals, async (sample) => {
    const records = await checkExport(sample);
    const old = await openTestJournal({ records });
    await old.settings.update({ theme: "dark", weekStart: 6, reminderTime: "07:30" });
    await givePictures(old, records.photos);
    const [before, archive] = [await exportedJson(old), await exported(old, "zip")];
    expect(before.entries).toEqual(records.entries);
    expect(new Set(before.events)).toEqual(new Set(records.events));
    expect(before.checkIns).toHaveLength(records.checkIns.length);

    await eraseEverything(old);
    const journal = await restart(old);
    expect((await exportedJson(journal)).entries).toEqual([]);
    await restore(journal, archive);

    expect(await exportedJson(journal)).toEqual(before);
    const { files } = journal.ports;
    for (const { id, localUri } of records.photos) {
      expect(await files.read(files.documentUri(localUri))).toEqual(aPicture(id));
    }
  });
  await fc.assert(property, { seed: 6, numRuns: 12, endOnFailure: true });
});

test("an export holds nothing of the lock or the backup", async () => {
  const journal = await openTestJournal();
  await journal.settings.update({ lockEnabled: true, photoBackup: true });
  for (const name of Object.values(SECRET_NAMES)) await journal.ports.secrets.set(name, "hush");
  const text = String(await exported(journal, "json"));
  expect(JSON.parse(text).settings).toEqual({ theme: "system", weekStart: 1, reminderTime: null });
  expect(text).not.toMatch(/hush|lock|pin|install/i);
});

describe("no copy stays in the cache", () => {
  const records = { entries: [anEntry("2025-03-03")] };

  test("of an export that is cancelled", async () => {
    const journal = await openTestJournal({ records });
    const report = (stage) => stage.startsWith("Writing") && Promise.reject(new Cancelled());
    await expect(writeExport(journal, "json", report)).rejects.toThrow(Cancelled);
    expect(filesHolding(journal.ports, "exportedAt")).toEqual([]);
  });

  test("past the next start", async () => {
    const journal = await openTestJournal({ records });
    await writeExport(journal, "json");
    expect(filesHolding(journal.ports, "exportedAt")).toHaveLength(1);
    await (await restart(journal, [clearLeftoverFiles])).close();
    expect(filesHolding(journal.ports, "exportedAt")).toEqual([]);
  });
});
