import { acceptOffer, withMoodRated } from "../../actions/restore";
import { textOfNote } from "../../domain/notes/text";
import { Cancelled } from "../../domain/progress";
import { openTestJournal } from "../../test/journal";
import { exportedJson, filesHolding, pick, restore } from "../../test/journalFiles";
import {
  DAYLIO_CSV,
  LOOP_FILES,
  PIXELS,
  PIXY,
  aDaylioBackup,
  aDaylioCsv,
  zipOf,
} from "../../test/otherApps";
import { readingOf } from "../../test/readings";

const backup = aDaylioBackup(JSON.stringify({ width: 3024, height: 4032, gps: "at home" }));
const FILES = [DAYLIO_CSV, backup, PIXELS, PIXY, zipOf(LOOP_FILES)];

test("the files of all the apps join, and none adds anything a second time", async () => {
  const journal = await openTestJournal({ timeZone: "Europe/Paris" });
  for (const file of FILES) await restore(journal, file);
  expect((await exportedJson(journal)).tags).toHaveLength(7);
  expect(filesHolding(journal.ports, "pin-4711")).toEqual([]);

  await journal.database.write((tx) => tx.run("UPDATE habits SET name = 'New ' || name"));
  jest.spyOn(journal.ports.clock, "timeZone").mockReturnValue("Asia/Tokyo");
  for (const file of FILES)
    expect(await restore(journal, file)).toMatchObject({ hasChanges: false });
});

test("a later export of a day that went on repeats none of its notes", async () => {
  const journal = await openTestJournal();
  const rows = ["21:00,rad,,,Dance", "13:00,meh,,,Soup", "08:00,bad,,,Fog"];
  for (const count of [1, 2, 3, 1]) {
    await restore(journal, aDaylioCsv(...rows.slice(-count).map((row) => `2025-03-03,,,${row}`)));
  }
  const [{ noteHtml }] = (await exportedJson(journal)).entries;
  expect(textOfNote(noteHtml)).toBe("08:00 · bad\nFog\n13:00 · meh\nSoup\n21:00 · rad\nDance");
});

test.each(["backup.daylio", "dayhue.json", "Habits.csv", "002/Checkmarks.csv"])(
  "junk zipped as %s is refused by its start",
  async (name) => {
    const shares = [];
    const report = async (stage, share) => stage === "Reading the file" && shares.push(share);
    const zip = zipOf({ ...LOOP_FILES, [name]: "A".repeat(4_000_000) });
    await expect(readingOf(zip, { report })).rejects.toThrow("damaged");
    expect(Math.max(...shares)).toBeLessThan(0.5);
  },
);

test("the ratings that the person chooses are the ones stored", async () => {
  const journal = await openTestJournal();
  let offer = await pick(journal, DAYLIO_CSV);
  for (const [name, rating] of Object.entries({ "wiped out": 3, rad: 7, meh: null })) {
    const { key } = offer.imported.scale.moods.find((mood) => mood.name === name);
    offer = await withMoodRated(journal, offer, { key, rating });
  }
  await acceptOffer(journal, offer).finally(offer.discard);
  expect((await exportedJson(journal)).entries.map(({ rating }) => rating)).toEqual([null, 6, 3]);
});

test("a photo is stored as any other: smaller, and with nothing but its pixels", async () => {
  const journal = await openTestJournal();
  await restore(journal, backup);
  const { photos } = await exportedJson(journal);
  expect(photos).toMatchObject([
    { entryDate: "2025-03-03", width: 1536, height: 2048, missing: false },
  ]);
  expect(filesHolding(journal.ports, '"quality"')).toEqual([`documents/${photos[0].localUri}`]);
  expect(filesHolding(journal.ports, "at home")).toEqual([]);
});

test("a picture that is no image is left out, and its day comes in", async () => {
  const journal = await openTestJournal();
  const { added, leftOut } = await restore(journal, aDaylioBackup("noise"));
  expect(added).toMatchObject({ entries: 2, photos: 0 });
  expect(leftOut).toContainEqual({ what: "Photo of 2025-03-03", why: "its picture is damaged." });
  expect((await exportedJson(journal)).photos).toEqual([]);
});

test("an import that is cancelled leaves no day and no picture", async () => {
  const journal = await openTestJournal();
  async function report(stage, share) {
    if (stage === "Saving your days" && share > 0.5) throw new Cancelled();
  }
  await expect(restore(journal, backup, report)).rejects.toThrow(Cancelled);
  expect(await exportedJson(journal)).toMatchObject({ entries: [], tags: [], photos: [] });
  expect(filesHolding(journal.ports, '"quality"')).toEqual([]);
});
