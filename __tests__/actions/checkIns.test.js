import { checkIn, skipDay } from "../../actions/checkIns";
import { rateDay } from "../../actions/entries";
import { readCheckIns } from "../../storage/checkIns";
import { entryQuery } from "../../storage/entries";
import { habitsQuery } from "../../storage/habits";
import { openTestJournal, stored } from "../../test/journal";
import { aHabit } from "../../test/records";

const TODAY = "2025-03-07";
const walk = aHabit("Walk");
const water = aHabit("Water", { targetPerDay: 8 });
const open = () => openTestJournal({ records: { habits: [walk, water] } });

test("a check-in before any entry makes the day's draft", async () => {
  const journal = await open();
  await checkIn(journal, walk.id, TODAY, 1);

  expect(await stored(journal, entryQuery(TODAY))).toMatchObject({
    id: expect.any(String),
    rating: null,
    status: "draft",
  });
});

test("skipping clears the count, and checking in clears the skip", async () => {
  const journal = await open();
  await checkIn(journal, water.id, TODAY, 5);
  await skipDay(journal, water.id, TODAY);
  expect(await journal.database.read(readCheckIns)).toMatchObject([{ count: 0, skipped: true }]);

  await checkIn(journal, water.id, TODAY, 1);
  expect(await journal.database.read(readCheckIns)).toMatchObject([{ count: 1, skipped: false }]);
});

test("tomorrow cannot be ticked, and a count is a whole number from 0", async () => {
  const journal = await open();

  await expect(checkIn(journal, walk.id, "2025-03-08", 1)).rejects.toThrow("has not come yet");
  await expect(checkIn(journal, walk.id, TODAY, -1)).rejects.toThrow("not a valid count");
  await expect(checkIn(journal, walk.id, TODAY, 0.5)).rejects.toThrow("not a valid count");
});

test("fifty writes that do not wait for each other leave the last state and one entry", async () => {
  const journal = await open();
  const writes = Array.from({ length: 25 }, (_, turn) => [
    rateDay(journal, TODAY, (turn % 10) + 1),
    checkIn(journal, water.id, TODAY, turn % 7),
  ]);
  await Promise.all(writes.flat());

  const entries = await journal.database.read((db) => db.all("SELECT date, rating FROM entries"));
  expect(entries).toEqual([{ date: TODAY, rating: 5 }]);
  expect(await journal.database.read(readCheckIns)).toMatchObject([{ count: 3 }]);
});

test("a tick replaces its own habit in the live list, and no other", async () => {
  const journal = await open();
  const habits = journal.queries.watch(habitsQuery);
  await new Promise(habits.subscribe);
  const [, waterBefore] = habits.getState().value;

  await checkIn(journal, walk.id, TODAY, 1);

  expect(habits.getState().value).toEqual(await stored(journal, habitsQuery));
  expect(habits.getState().value[0].log.size).toBe(1);
  expect(habits.getState().value[1]).toBe(waterBefore);
});
