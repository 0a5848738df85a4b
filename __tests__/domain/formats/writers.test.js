import { strFromU8, unzipSync } from "fflate";
import Papa from "papaparse";
import { createDateFormats } from "../../../domain/dateFormats";
import { checkExport } from "../../../domain/formats/checkExport";
import { writeArchive } from "../../../domain/formats/writers/archive";
import { writeCsv } from "../../../domain/formats/writers/csv";
import { markdownOfNote } from "../../../domain/formats/writers/noteMarkdown";
import { unwatched } from "../../../domain/progress";
import {
  aCheckIn,
  aHabit,
  aLocation,
  aPhoto,
  aTag,
  anEntry,
  anExport,
} from "../../../test/records";

const DATE = "2025-03-03";
const PHOTO_BYTES = 50_000;
const OPTIONS = {
  now: new Date("2025-03-07T12:00:00Z"),
  formats: createDateFormats({ languageTag: "en-US" }),
  report: unwatched,
  readPhoto: async () => new Uint8Array(PHOTO_BYTES),
};

async function csvRowsOf(lists) {
  let text = "";
  await writeCsv(await checkExport(anExport(lists)), OPTIONS, async (more) => (text += more));
  return Papa.parse(text, { skipEmptyLines: true }).data;
}

async function archiveOf(lists, options, onWrite) {
  const chunks = [];
  await writeArchive(await checkExport(anExport(lists)), { ...OPTIONS, ...options }, (chunk) => {
    chunks.push(chunk);
    onWrite?.(chunk);
  });
  return unzipSync(Buffer.concat(chunks));
}

function aDay({ tag = "work", place = "Office", habit = "Water", noteHtml }) {
  const [tags, locations, habits] = [[aTag(tag)], [aLocation(place)], [aHabit(habit)]];
  const fields = { rating: 7, noteHtml, tagIds: [tags[0].id], locationId: locations[0].id };
  const checkIns = [
    aCheckIn(habits[0], DATE, { count: 3 }),
    aCheckIn(habits[0], "2025-03-04", { skipped: true }),
  ];
  return { tags, locations, habits, checkIns, entries: [anEntry(DATE, fields)] };
}

test("the CSV has a row a day, also for one that holds only a check-in", async () => {
  expect(await csvRowsOf(aDay({ noteHtml: '<p>Tea, "cake"</p><p>Bed</p>' }))).toEqual([
    ["Date", "Rating", "Mood", "Tags", "Place", "Bookmarked", "Photos", "Note", "Water"],
    [DATE, "7", "Good", "work", "Office", "", "0", 'Tea, "cake"\nBed', "3"],
    ["2025-03-04", "", "", "", "", "", "0", "", "skipped"],
  ]);
});

test("text that a spreadsheet would run stays text", async () => {
  const day = aDay({ tag: "+1", place: "@home", habit: "-5 kg", noteHtml: "<p>=A1</p><p>b</p>" });
  const [header, row] = await csvRowsOf(day);
  expect([row[3], row[4], header[8], row[7]]).toEqual(["'+1", "'@home", "'-5 kg", "'=A1\nb"]);
});

test("an archive's pages read as a journal, and show its photos", async () => {
  const photo = aPhoto(DATE);
  const noteHtml = "<h2>Wins</h2><ul><li>A <b>long </b>walk</li><li><i>Soup</i></li></ul>Bed.";
  const members = await archiveOf({ ...aDay({ noteHtml }), photos: [photo] });
  expect(strFromU8(members["Journal 2025.md"]).split("\n\n")).toEqual([
    "# 2025",
    "## Monday, March 3, 2025",
    "**7 of 10, Good** · Office",
    "### Wins",
    "- A **long** walk\n- *Soup*",
    "Bed.",
    `![Photo](photos/${photo.id}.jpg)`,
    "*Tags:* work",
    "*Dailies:* Water × 3",
    "## Tuesday, March 4, 2025",
    "*Dailies:* Water (skipped)\n",
  ]);
  expect(members[photo.localUri]).toHaveLength(PHOTO_BYTES);
});

test.each([
  ["# 1 fan", "\\# 1 fan"],
  ["1984. A year", "1984\\. A year"],
  ["2*3 &lt;img&gt; ![a](b)", "2\\*3 \\<img> !\\[a\\](b)"],
])("a note's %s is no Markdown", (html, markdown) => {
  expect(markdownOfNote(html)).toBe(markdown);
});

const photos = Array.from({ length: 5 }, () => aPhoto(DATE));

test("each photo is written out before the next is read", async () => {
  const steps = [];
  const readPhoto = () => steps.push("read") && OPTIONS.readPhoto();
  const onWrite = ({ length }) => length === PHOTO_BYTES && steps.push("write");
  await archiveOf({ photos }, { readPhoto }, onWrite);
  expect(steps).toEqual(photos.flatMap(() => ["read", "write"]));
});
