import { openTestJournal } from "../../test/journal";
import { exportedJson, restore } from "../../test/journalFiles";
import { aCheckIn, aHabit, aLocation, aTag, anEntry, anEvent, anExport } from "../../test/records";

const DATE = "2025-03-03";

/** The phone's journal once the file is in. Restoring it a second time must change nothing. */
async function merged(phone, file) {
  const journal = await openTestJournal({ records: phone });
  await restore(journal, anExport(file));
  const once = await exportedJson(journal);
  expect(await restore(journal, anExport(file))).toMatchObject({ hasChanges: false });
  expect(await exportedJson(journal)).toEqual(once);
  return once;
}

test("on a clash the phone's fields stay, its empty ones are filled, and tags are joined", async () => {
  const [summer, theirSummer, work, office] = [
    aTag("Été"),
    aTag("été"),
    aTag("work"),
    aLocation("Office"),
  ];
  const mine = anEntry(DATE, { rating: 8, tagIds: [summer.id], status: "draft" });
  const fields = { rating: 3, tagIds: [work.id, theirSummer.id], locationId: office.id };
  const { entries, tags } = await merged(
    { tags: [summer], entries: [mine] },
    { tags: [theirSummer, work], locations: [office], entries: [anEntry(DATE, fields)] },
  );
  expect(tags).toEqual([work, summer]);
  expect(entries).toEqual([
    { ...mine, tagIds: [summer.id, work.id], locationId: office.id, status: "complete" },
  ]);
});

test.each([
  ["<p>Rain.</p>", "<p>Soup.</p>", "<p>Rain.</p><p><br></p><p>Soup.</p>"],
  ["<p>Rain. <b>Soup.</b></p>", "<p>Soup.</p>", "<p>Rain. <b>Soup.</b></p>"],
  ["<p>So unhappy</p>", "<p>happy</p>", "<p>So unhappy</p><p><br></p><p>happy</p>"],
  ["<p>Ran 15</p>", "<p>Ran 1</p>", "<p>Ran 15</p><p><br></p><p>Ran 1</p>"],
  ["<p>Soup, then bed</p>", "<p>Soup</p>", "<p>Soup, then bed</p>"],
  ["<p>今日は雨でした</p>", "<p>今日は雨</p>", "<p>今日は雨でした</p>"],
  ["<p>Rain.</p>", "<p>Rain.</p><p>Soup.</p>", "<p>Rain.</p><p>Soup.</p>"],
  ["happy", "not happy", "happy<p><br></p>not happy"],
  ["<p><br></p>", "<p>Soup.</p>", "<p>Soup.</p>"],
  ["<p>Rain.</p>", "", "<p>Rain.</p>"],
])("the note %s with the file's %s is %s", async (mine, theirs, noteHtml) => {
  const { entries } = await merged(
    { entries: [anEntry(DATE, { noteHtml: mine })] },
    { entries: [anEntry(DATE, { noteHtml: theirs })] },
  );
  expect(entries).toMatchObject([{ noteHtml }]);
});

test("two days that happen to share an id both stay", async () => {
  const { entries } = await merged(
    { entries: [anEntry(DATE, { id: "1", rating: 8 })] },
    { entries: [anEntry("2025-03-04", { id: "1", rating: 3 })] },
  );
  expect(entries.map(({ rating }) => rating)).toEqual([8, 3]);
});

test("what was renamed on the phone is known by its id, and keeps its new name", async () => {
  const [tag, habit, place] = [aTag("job"), aHabit("Stroll"), aLocation("Studio")];
  const named = (name) => ({
    tags: [{ ...tag, name }],
    habits: [{ ...habit, name }],
    locations: [{ ...place, name }],
  });
  expect(await merged(named("New"), named("Old"))).toMatchObject(named("New"));
});

test("the higher count wins, and a check-in beats a skip", async () => {
  const [mine, theirs] = [aHabit("Water"), aHabit("WATER")];
  const logOf = (habit, marks) => ({
    habits: [habit],
    checkIns: marks.map((count, i) =>
      aCheckIn(habit, `2025-03-0${3 + i}`, { count, skipped: count === 0 }),
    ),
  });
  const { habits, checkIns } = await merged(
    logOf(mine, [2, 7, 0, 1]),
    logOf(theirs, [5, 3, 4, 0, 0]),
  );
  expect(habits).toEqual([mine]);
  expect(checkIns.map(({ count, skipped }) => (skipped ? "skip" : count))).toEqual([
    5,
    7,
    4,
    1,
    "skip",
  ]);
});

test("a habit's earlier life keeps its own plan and pause, which end where the phone's begins", async () => {
  const mine = aHabit("Swim");
  const plan = { scheduleType: "weekdays", weekdays: [1, 3], timesPerWeek: 1, targetPerDay: 1 };
  const past = {
    startDate: "2024-01-01",
    archived: true,
    pauses: [{ from: "2024-06-01", to: null }],
  };
  const { habits } = await merged(
    { habits: [mine] },
    { habits: [aHabit("Swim", { ...plan, ...past })] },
  );
  expect(habits).toEqual([
    {
      ...mine,
      startDate: "2024-01-01",
      pauses: [{ from: "2024-06-01", to: "2025-03-02" }],
      earlierPlans: [{ until: "2025-03-02", ...plan }],
    },
  ]);
});

test("places are the same by name and coordinates", async () => {
  const [home, oldHome] = [aLocation("Home"), aLocation("Home", { lat: 51.5 })];
  const { locations } = await merged(
    { locations: [home] },
    { locations: [aLocation("home"), oldHome] },
  );
  expect(new Set(locations)).toEqual(new Set([home, oldHome]));
});

test("events pair once by title and start, and joined notes can come back again", async () => {
  const dentist = (time, note) => anEvent("Dentist", DATE, { allDay: false, time, note });
  const [first, second] = ["a".repeat(9000), "b".repeat(9000)];
  const [morning, evening] = [dentist("09:00", first), dentist("17:00", "")];
  const journal = await merged(
    { events: [morning] },
    { events: [dentist("09:00", second), evening] },
  );
  expect(new Set(journal.events)).toEqual(
    new Set([{ ...morning, note: `${first}\n\n${second}` }, evening]),
  );
  expect((await merged({}, journal)).events).toEqual(journal.events);
});

test("of two events that look alike, the one at the same time is the phone's", async () => {
  const dentist = (time) => anEvent("Dentist", DATE, { allDay: false, time });
  const { events } = await merged(
    { events: [dentist("17:00")] },
    { events: [dentist("09:00"), dentist("17:00")] },
  );
  expect(events.map(({ time }) => time).sort()).toEqual(["09:00", "17:00"]);
});

test("a habit that was begun anew pairs with the file's current one, not its archived namesake", async () => {
  const retired = aHabit("Run", { archived: true, pauses: [{ from: DATE, to: null }] });
  const mine = aHabit("Run");
  const { habits } = await merged({ habits: [mine] }, { habits: [retired, aHabit("Run")] });
  expect(habits).toEqual([mine, retired]);
});
