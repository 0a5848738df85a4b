import Papa from "papaparse";
import { shiftDate } from "../../../../domain/days";
import { DAYLIO_CSV, DAYLIO_HEADER, aDaylioCsv } from "../../../../test/otherApps";
import { daysIn, readingOf, remarksOf } from "../../../../test/readings";

const DAYS = [
  ["2025-03-03", 6, [], ""],
  [
    "2025-03-04",
    7,
    ["Choir", "tea / cake"],
    "00:46 · bad\nNo sleep <sigh>\n18:50 · rad\nConcert\nWe sang, loudly <3\nHome late",
  ],
  ["2025-03-05", null, ["night shift"], "Long one"],
];

const rows = Papa.parse(DAYLIO_CSV.trim()).data;
const withDates = (spelling) => DAYLIO_CSV.replace(/^2025-03-0(\d)/gm, spelling);
const ofMoods = (...moods) =>
  aDaylioCsv(...moods.map((mood, index) => `2025-03-0${index + 1},,,,${mood},,,`));
const column = async (index, content) => (await daysIn(content)).map((day) => day[index]);

test("a day’s rows become one entry, and a mood of no known level is asked about", async () => {
  expect(await daysIn(DAYLIO_CSV)).toEqual(DAYS);
  expect(await readingOf(DAYLIO_CSV)).toMatchObject({
    source: "daylio",
    unknownMoods: ["wiped out"],
    leftOut: [],
  });
});

test.each([
  ["semicolons", Papa.unparse(rows, { delimiter: ";" })],
  ["tabs", Papa.unparse(rows, { delimiter: "\t" })],
  ["a space after each comma", Papa.unparse(rows, { delimiter: ", " })],
  ["its columns turned round", Papa.unparse(rows.map((row) => [...row].reverse()))],
  ["its oldest row first", Papa.unparse([rows[0], ...rows.slice(1).reverse()])],
  ["a byte-order mark and old line ends", `\ufeff${DAYLIO_CSV.replaceAll("\n", "\r")}`],
  ["a title and empty rows", `My moods,,,\n\n${DAYLIO_CSV.replaceAll("\n", "\n,,,,,,,\n")}`],
  ["a title in brackets", `[2025] My moods\n${DAYLIO_CSV}`],
  ["other letter case", DAYLIO_CSV.replace("full_date", "Full Date").replace("rad", "RAD")],
  ["seconds in its times", DAYLIO_CSV.replace(/ ([ap])m/g, ":00\u202f$1.m.")],
  ["the header of 2018", withDates("2025").replace("full_date", "year")],
  [
    "the same in Italian",
    withDates("2025").replace("full_date", "year").replaceAll("March", "marzo"),
  ],
  ...["0$1/03/2025", "3/$1/25", "$1.3.2025", "2025/3/$1 0:00", "$1-Mar-25", '"March $1, 2025"'].map(
    (spelling) => [`dates as ${spelling}`, withDates(spelling)],
  ),
  ["dates as serial numbers", withDates((_, day) => 45716 + Number(day))],
])("a file with %s reads the same", async (_, content) => {
  expect(await daysIn(content)).toEqual(DAYS);
});

test("day and month are told apart by another date or the weekday, or the file is refused", async () => {
  const doubtful = "03/04/2025,,,,good,,,";
  expect(await column(0, aDaylioCsv(doubtful, "13/04/2025,,,,good,,,"))).toEqual([
    "2025-04-03",
    "2025-04-13",
  ]);
  expect(await column(0, aDaylioCsv("03/04/2025,,Tuesday,,good,,,"))).toEqual(["2025-03-04"]);
  await expect(readingOf(aDaylioCsv(doubtful))).rejects.toThrow(
    "Row 2 has the ambiguous date “03/04/2025”",
  );
  await expect(readingOf(aDaylioCsv(doubtful, "13/04/2025", "04/14/2025"))).rejects.toThrow(
    "ambiguous",
  );
});

test("a year of two digits is never one to come", async () => {
  const file = aDaylioCsv("3/14/25,,,,good,,,", "3/14/65,,,,good,,,");
  expect(await column(0, file)).toEqual(["1965-03-14", "2025-03-14"]);
});

test("a typed ampersand stays one, and an escaped sign is read", async () => {
  const file = aDaylioCsv("2025-03-03,,,,good,,,salt&nothing ?a=1&region=2 Tom &amp; Jo &lt;3");
  expect(await column(3, file)).toEqual(["salt&nothing ?a=1&region=2 Tom & Jo <3"]);
});

test("built-in moods are known in the file’s own language only", async () => {
  expect(await column(1, ofMoods("awful", "bad", "meh", "good", "rad", "super"))).toEqual([
    2,
    4,
    6,
    8,
    10,
    null,
  ]);
  expect(await column(1, ofMoods("mouais", "super"))).toEqual([6, 10]);
  expect(await column(1, ofMoods("Così così", "male"))).toEqual([6, 4]);
});

test("scales, and a note that has lost its quotes, stay with the day", async () => {
  const header = DAYLIO_HEADER.replace("note_title", "scales");
  expect(
    await column(3, `${header}\n2025-03-03,,,,good,,Rest: 6/10 | Sleep: 7:30,Tea, then bed`),
  ).toEqual(["Tea, then bed\nRest: 6/10\nSleep: 7:30"]);
});

test("what is left out or shortened is told", async () => {
  const walk = "a long walk by the river with my";
  const reading = await readingOf(
    `${DAYLIO_HEADER},weather\n2025-02-30,,,,good,,,\n2025-03-03,,,noonish,good,${walk} dog | ${walk} aunt,,,wet`,
  );
  expect(reading.leftOut).toEqual([
    { what: "Row 2", why: "the date is missing or cannot be read." },
  ]);
  expect(reading.records.tags.map(({ name }) => name)).toEqual([
    "a long walk by the river with…",
    "a long walk by the river wi… 2",
  ]);
  expect(remarksOf(reading)).toEqual([
    "2 names shortened",
    "1 column left out",
    "1 time of day left out",
  ]);
});

test.each([
  [
    "is cut off inside a note",
    DAYLIO_CSV.slice(0, DAYLIO_CSV.indexOf("loudly")),
    "Row 3 is cut off",
  ],
  ["has lost a closing quote", DAYLIO_CSV.replace('Long one"', "Long one"), "Row 2 is cut off"],
  ["is all stray quotes", aDaylioCsv(`"${'a"'.repeat(400_000)}`), "a quotation mark"],
  ["has no row with a date", aDaylioCsv("soon,,,,good,,,"), "Row 2: the date is missing"],
  ["has too many rows", DAYLIO_CSV + "\n".repeat(500_000), "500,000 rows"],
])("a file that %s is refused", async (_, content, cause) => {
  await expect(readingOf(content)).rejects.toThrow(cause);
});

test("no row is lost or doubled where a long file is read in pieces", async () => {
  const notes = Array.from({ length: 900 }, (_, index) => `"${index}",\n${"é".repeat(index)}.`);
  const lines = notes.map((note, index) =>
    Papa.unparse([[shiftDate("2020-01-01", index), "", "", "", "good", "", "", note]]),
  );
  expect(await column(3, aDaylioCsv(...lines))).toEqual(notes);
});
