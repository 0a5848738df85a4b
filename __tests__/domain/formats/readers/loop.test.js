import { LOOP_FILES, LOOP_HEADER, zipOf } from "../../../../test/otherApps";
import { daysIn, readingOf, remarksOf } from "../../../../test/readings";

const marksOf = ({ habits, checkIns }) =>
  habits.map(({ id }) =>
    checkIns
      .filter(({ habitId }) => habitId === id)
      .map(({ date, count, skipped }) => `${date.slice(8)}: ${skipped ? "skip" : count}`),
  );

test("only real ticks and amounts are check-ins, and skips stay skips", async () => {
  const reading = await readingOf(zipOf(LOOP_FILES));
  expect(marksOf(reading.records)).toEqual([
    ["05: skip", "03: 1"],
    ["05: skip", "04: 7", "03: 12"],
    ["03: 3"],
  ]);
  expect(remarksOf(reading)).toEqual([
    "1 amount rounded",
    "2 skips among the check-ins",
    "3 notes on habits",
    "1 description left out",
  ]);
});

test("a habit with no equal here says what it was", async () => {
  const { records, imported } = await readingOf(zipOf(LOOP_FILES));
  expect(records.habits).toMatchObject([
    {
      name: "Stretch, slowly",
      scheduleType: "timesPerWeek",
      timesPerWeek: 1,
      startDate: "2025-03-03",
    },
    { name: "散歩", scheduleType: "daily", targetPerDay: 8 },
    { name: "Coffee", targetPerDay: 1, pauses: [{ from: "2025-03-04", to: null }] },
  ]);
  expect([...imported.habitChanges.values()]).toEqual([
    "Was 3 times in 14 days. Dayhue counts by the week.",
    "Was 8,000 steps a day. One tick stands for 1,000 steps.",
    "Was at most 2 cups a day. Dayhue has no upper limits, so any amount ticks its day.",
  ]);
});

test("notes join their day under their habit’s name", async () => {
  expect(await daysIn(zipOf(LOOP_FILES))).toEqual([
    ["2025-03-03", null, [], "Stretch, slowly\nStiff\n散歩\nTo the sea"],
    ["2025-03-05", null, [], "Stretch, slowly\nIll, in bed"],
  ]);
});

test("a day short of a target of one stays short of it", async () => {
  const { records } = await readingOf(
    zipOf({
      "Habits.csv": `${LOOP_HEADER}\n001,Row,NUMERICAL,,,1,1,,km,AT_LEAST,1.0,false`,
      "001 Row/Checkmarks.csv": "Date,Value,Notes\n2025-03-04,900,\n2025-03-03,1000,",
    }),
  );
  expect(records.habits[0].targetPerDay).toBe(2);
  expect(marksOf(records)).toEqual([["04: 1", "03: 2"]]);
});

test("a target below one is what a tick stands for", async () => {
  const { records, imported } = await readingOf(
    zipOf({
      "Habits.csv": `${LOOP_HEADER}\n001,Row,NUMERICAL,,,1,1,,km,AT_LEAST,0.5,false`,
      "001 Row/Checkmarks.csv": "Date,Value,Notes\n2025-03-04,1500,\n2025-03-03,500,",
    }),
  );
  expect(marksOf(records)).toEqual([["04: 3", "03: 1"]]);
  expect([...imported.habitChanges.values()]).toEqual([
    "Was 0.5 km a day. One tick stands for 0.5 km.",
  ]);
});

test.each(["Description", "Question,Description"])(
  "an old export with %s is read, also from a folder",
  async (columns) => {
    const blank = columns.replace(/\w/g, "");
    const { records, leftOut } = await readingOf(
      zipOf({
        "Loop/Habits.csv": `Position,Name,${columns},NumRepetitions,Interval,Color\n001,Run,${blank},3,7,\n002,Read,${blank},1,1,\n003,Read,${blank},1,1,`,
        "Loop/001 Run/Checkmarks.csv":
          "2025-03-07,-1\n2025-03-06,3\n2025-03-05,0\n2025-03-04,1\n2025-03-03,2\n",
        "Loop/002 Read/Checkmarks.csv": "2025-03-03,3500\n",
      }),
    );
    expect(records.habits).toMatchObject([
      { timesPerWeek: 3 },
      { scheduleType: "daily" },
      { startDate: "2025-03-31" },
    ]);
    expect(marksOf(records)).toEqual([["06: skip", "03: 1"], ["03: 4"], []]);
    expect(leftOut).toEqual([{ what: "History of Read", why: "it is not in the file." }]);
  },
);

test("histories that together unpack past the limit are refused before any is read", async () => {
  const zip = Buffer.from(zipOf(LOOP_FILES));
  const SIZE_BEFORE_NAME = 22;
  for (const folder of ["001 Stretch", "002/", "003 Coffee"]) {
    zip.writeUInt32LE(90e6, zip.lastIndexOf(folder) - SIZE_BEFORE_NAME);
  }
  const report = jest.fn();
  await expect(readingOf(zip, { report })).rejects.toThrow("250 MB");
  expect(report).not.toHaveBeenCalled();
});
