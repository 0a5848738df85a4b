import * as fc from "fast-check";
import { zipSync } from "fflate";
import { readJournalFile } from "../../../domain/formats/readJournalFile";
import { Refusal } from "../../../domain/refusal";
import { aFile, aPicture, bytesOf } from "../../../test/journalFiles";
import { aCheckIn, aHabit, aPhoto, aTag, anEntry, anEvent, anExport } from "../../../test/records";

const DATE = "2025-03-03";
const AT = "2025-03-03T08:00:00Z";
const read = (content) => readJournalFile(aFile(content));
const recordsOf = async (lists) => (await read(anExport(lists))).records;

const walk = aHabit("Walk");
const photo = aPhoto(DATE);
const journal = anExport({
  entries: [anEntry(DATE, { rating: 7, noteHtml: "<p>Café 日本 🌧</p>" })],
  habits: [walk],
  checkIns: [aCheckIn(walk, DATE)],
  photos: [photo],
});
const text = JSON.stringify(journal, null, 2);
const archive = zipSync({ "dayhue.json": bytesOf(text), [photo.localUri]: aPicture("sea") });

const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

test.each([
  ["with a byte-order mark", `\ufeff${text}`],
  ["with Windows line ends", text.replaceAll("\n", "\r\n")],
  ["with its keys in another order", JSON.stringify(journal, reversed)],
  ["with fields that Dayhue does not know", { ...journal, writtenBy: "another tool" }],
  ["zipped inside a folder", zipSync({ "My copy": { "dayhue.json": bytesOf(text) } })],
])("an export saved again %s reads the same", async (_, content) => {
  const { records } = await read(content);
  expect(records.entries).toEqual(journal.entries);
  expect(records).toEqual((await read(text)).records);
});

test("a character that lies across two chunks of a long file stays whole", async () => {
  const entries = [anEntry(DATE, { noteHtml: "日".repeat(300_000) })];
  expect((await recordsOf({ entries })).entries).toEqual(entries);
});

describe("a file from another tool", () => {
  test("may leave out optional fields, and those that a schedule does not use", async () => {
    const { startDate, pauses, earlierPlans, ...bare } = walk;
    const { habits, entries, locations } = await recordsOf({
      habits: [{ ...bare, weekdays: null, timesPerWeek: 0, color: "#58e" }],
      entries: [anEntry(DATE, { noteHtml: null, tagIds: undefined })],
      locations: [{ id: "home", name: "Home", lat: 0, lng: 0 }],
      settings: null,
    });
    expect(habits).toEqual([{ ...bare, startDate, pauses, earlierPlans, color: "#5588ee" }]);
    expect(entries).toMatchObject([{ noteHtml: "", tagIds: [] }]);
    expect(locations).toMatchObject([{ manual: true }]);
  });

  test("may archive a habit without a pause, which then rests after its last check-in", async () => {
    const { habits } = await recordsOf({
      habits: [{ ...walk, archived: true }],
      checkIns: [aCheckIn(walk, "2025-03-05"), aCheckIn(walk, DATE)],
    });
    expect(habits[0].pauses).toEqual([{ from: "2025-03-06", to: null }]);
  });

  test("may write an instant as a database does", async () => {
    const entries = [anEntry(DATE, { createdAt: "2025-03-03 08:00:00+0100" })];
    expect((await recordsOf({ entries })).entries[0].createdAt).toBe("2025-03-03T08:00:00+01:00");
  });

  test("may use ids of its own kind, and none can hold a path", async () => {
    const { tags, entries, photos } = await recordsOf({
      tags: [aTag("été", { id: "tag:été" }), aTag("work", { id: 7 })],
      entries: [anEntry(DATE, { id: 1, tagIds: ["tag:été", 7, 7] })],
      photos: [aPhoto(DATE, { id: "../../dayhue.db", localUri: "../dayhue.db" })],
    });
    expect(entries[0].tagIds).toEqual(tags.map(({ id }) => id));
    expect(photos[0].localUri).toMatch(/^photos\/\w+\.jpg$/);
  });

  test("brings no script, no PIN and no install id", async () => {
    const { entries, settings } = await recordsOf({
      entries: [anEntry(DATE, { noteHtml: '<p onclick="go()">Hi<script>go()</script></p>' })],
      settings: { theme: "dark", pinHash: "abc", lockEnabled: true, installId: walk.id },
    });
    expect(entries[0].noteHtml).toBe("<p>Hi</p>");
    expect(settings).toEqual({ theme: "dark" });
  });
});

const withEntry = (fields) => anExport({ entries: [anEntry(DATE, fields)] });

test.each([
  ["", "is empty"],
  [" \n", "is empty"],
  ["{}", "not a Dayhue export"],
  ["[]", "not a Dayhue export"],
  ["Dear diary", "not a Dayhue export"],
  [zipSync({ "notes.txt": bytesOf("Dear diary") }), "not a Dayhue export"],
  [Buffer.from(text, "latin1"), "UTF-8"],
  [text.slice(0, text.length / 2), "damaged or cut off"],
  [archive.slice(0, archive.length / 2), "damaged or cut off"],
  [{ ...journal, version: 2, entries: "moved" }, "Update the app"],
  [{ format: "dayhue", version: 1, exportedAt: AT }, "has no list of entries"],
  [{ ...journal, tags: {} }, "“tags” should be a list"],
  [{ ...journal, entries: [null] }, "Entry 1 cannot be read"],
  ["[".repeat(33) + "]".repeat(33), "more than 32 levels"],
  [withEntry({ rating: 11 }), "Entry 1 (2025-03-03) gives “rating” as 11"],
  [withEntry({ date: "2025-02-30" }), "not a valid date"],
  [withEntry({ date: undefined }), "has no “date”"],
  [withEntry({ tagIds: ["gone"] }), "a tag that is not in the file"],
  [withEntry({ locationId: "gone" }), "a place that is not in the file"],
  [withEntry({ noteHtml: "<b>".repeat(600) }), "formatting is damaged"],
  [anExport({ entries: [anEntry(DATE), anEntry(DATE)] }), "Entry 2 (2025-03-03) has the same date"],
  [anExport({ tags: [aTag("Été"), aTag("été")] }), "Tag 2 (été) has the same name"],
  [anExport({ habits: [walk, walk] }), "has the same id"],
  [anExport({ checkIns: journal.checkIns }), "a habit that is not in the file"],
  [anExport({ events: [anEvent("Trip", DATE, { endDate: "2025-03-01" })] }), "before it starts"],
])("bad file %# is refused with its cause", async (content, cause) => {
  await expect(read(content)).rejects.toMatchObject({
    name: "Refusal",
    message: expect.stringContaining(cause),
  });
});

describe("past the limits", () => {
  const claiming = (size) => {
    const zip = Buffer.from(archive);
    zip.writeUInt32LE(size, zip.indexOf("PK\x01\x02") + 24);
    return zip;
  };

  test("a file is refused by its size, before it is read", async () => {
    await expect(readJournalFile({ ...aFile(text), size: 251e6 })).rejects.toThrow("250 MB");
    await expect(read(claiming(2e9))).rejects.toThrow("1,000 MB more once unpacked");
    await expect(read(claiming(251e6))).rejects.toThrow("250 MB");
  });

  test("a member is not unpacked beyond the size that it claims", async () => {
    await expect(read(claiming(10))).rejects.toThrow("damaged");
  });
});

test("an archive with a wrong byte reads the same or is refused", async () => {
  const { records } = await read(archive);
  const property = fc.asyncProperty(fc.nat(archive.length - 1), fc.nat(255), (at, byte) =>
    read(archive.with(at, byte)).then(
      (reading) => expect(reading.records).toEqual(records),
      (error) => expect(error).toBeInstanceOf(Refusal),
    ),
  );
  await fc.assert(property, { seed: 6, numRuns: 600 });
});
