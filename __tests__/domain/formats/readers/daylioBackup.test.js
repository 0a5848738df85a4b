import { DAYLIO_JOURNAL, aDaylioBackup, base64Of } from "../../../../test/otherApps";
import { daysIn, readingOf, remarksOf } from "../../../../test/readings";

test.each([
  ["a zip", aDaylioBackup("picture")],
  ["bare base64", base64Of(DAYLIO_JOURNAL, "\r\n")],
  ["base64 longer than one piece", base64Of({ prefs: "日".repeat(90_000), ...DAYLIO_JOURNAL })],
  ["plain JSON", DAYLIO_JOURNAL],
])("a backup is read as %s", async (_, content) => {
  expect(await daysIn(content)).toEqual([
    ["2025-03-03", 10, ["swim"], "Cold lake 🌊"],
    ["2025-03-04", 4, [], "Energy: Low 1/2\nSleep: 7:05"],
  ]);
});

test("a favourite is bookmarked, and what cannot come is told", async () => {
  const reading = await readingOf(aDaylioBackup("picture"));
  expect(reading.records.entries).toMatchObject([{ bookmarked: true }, { bookmarked: false }]);
  expect(reading.records.photos).toMatchObject([{ entryDate: "2025-03-03" }]);
  expect(reading.leftOut).toEqual([
    { what: "Voice memo of 2025-03-03", why: "Dayhue keeps no sound." },
    { what: "Photo of 2025-03-03", why: "the picture is not in the file." },
  ]);
  expect(remarksOf(reading)).toEqual(["1 unused tag left out"]);
});

test("an entry with only an instant keeps its own day, and a lost mood is asked about", async () => {
  const late = {
    datetime: Date.UTC(2025, 2, 4, 2),
    timeZoneOffset: -5 * 3_600_000,
    mood: 9,
    tags: [9],
  };
  const reading = await readingOf({ ...DAYLIO_JOURNAL, dayEntries: [late, { mood: 1 }] });
  expect(reading.records.entries).toMatchObject([{ date: "2025-03-03", rating: null, tagIds: [] }]);
  expect(reading).toMatchObject({ unknownMoods: ["Mood 9"], leftOut: [{ what: "Entry 2" }] });
});

test.each([3, 2])("a goal whose ticks call March %i becomes a habit", async (month) => {
  const goalEntries = DAYLIO_JOURNAL.goalEntries.map((tick) => ({ ...tick, month }));
  const { habits, checkIns } = (await readingOf({ ...DAYLIO_JOURNAL, goalEntries })).records;
  expect(habits).toMatchObject([
    { name: "swim", timesPerWeek: 2, startDate: "2025-03-03", archived: false },
  ]);
  expect(checkIns).toMatchObject([
    { date: "2025-03-03", count: 1 },
    { date: "2025-03-06", count: 1 },
  ]);
});
