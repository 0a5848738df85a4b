import { spawnSync } from "node:child_process";
import { aPhone } from "../../test/journal";
import { bytesOf } from "../../test/journalFiles";
import { aCheckIn, aHabit, aTag, anEntry, anEvent, anExport } from "../../test/records";

const [work, walk] = [aTag("work"), aHabit("Walk")];
const journal = anExport({
  tags: [work],
  entries: [
    anEntry("2025-03-05", { tagIds: [work.id] }),
    anEntry("2025-03-03", { rating: 4, tagIds: [work.id] }),
    anEntry("2025-03-04", { rating: 9 }),
  ],
  habits: [walk],
  checkIns: ["03", "05", "06"].map((day) => aCheckIn(walk, `2025-03-${day}`)),
  events: [anEvent("Rent", "2025-01-31", { endDate: "2025-02-02", recurrence: "monthly" })],
});

async function inspect(content, ...options) {
  const { files } = aPhone();
  const path = files.cacheUri("file");
  await files.write(path, bytesOf(content));
  return spawnSync("npm", ["run", "-s", "inspect", "--", ...options, path], { encoding: "utf8" });
}

test("it prints the figures that the app would show", async () => {
  const { stdout } = await inspect(journal, "--today", "2025-03-07");
  expect(JSON.parse(stdout)).toEqual({
    source: "dayhue",
    days: 3,
    ratedDays: 2,
    firstDay: "2025-03-03",
    lastDay: "2025-03-05",
    average: 6.5,
    tags: [{ name: "work", days: 1, average: 4 }],
    habits: [
      { name: "Walk", completedDays: 3, done: 3, due: 4, streak: 2, bestStreak: 2, moodLink: null },
    ],
    events: [
      { title: "Rent", start: "2025-02-28", end: "2025-03-02" },
      { title: "Rent", start: "2025-03-31", end: "2025-04-02" },
    ],
    insights: [],
    unknownMoods: [],
    leftOut: [],
  });
});

test("--export prints the journal itself", async () => {
  const { stdout } = await inspect(journal, "--export");
  expect(JSON.parse(stdout)).toEqual({ ...journal, exportedAt: expect.any(String) });
});

test("a refused file gives the app's message and status 1", async () => {
  expect(await inspect({ ...journal, version: 2 })).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining("Update the app"),
  });
});
