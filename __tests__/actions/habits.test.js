import * as fc from "fast-check";
import { checkIn } from "../../actions/checkIns";
import { arrangeHabits, eraseHabit, startHabit } from "../../actions/habits";
import { BLANK_HABIT } from "../../constants/starterHabits";
import { readCheckIns } from "../../storage/checkIns";
import { habitsQuery, readHabits } from "../../storage/habits";
import { figuresOf, march, seenOn } from "../../test/habits";
import { openTestJournal, stored } from "../../test/journal";
import { aCheckIn, aHabit } from "../../test/records";

const form = (fields) => ({ ...BLANK_HABIT, name: "Walk", ...fields });

test.each([
  [{ name: "   " }, "Give the habit a name."],
  [{ name: "x".repeat(41) }, "40 characters or fewer"],
  [{ scheduleType: "weekdays" }, "Choose at least one day."],
  [{ targetPerDay: 21 }, "from 1 to 20"],
  [{ scheduleType: "timesPerWeek", timesPerWeek: 8 }, "from 1 to 7"],
])("a habit with %j is refused", async (fields, message) => {
  await expect(startHabit(await openTestJournal(), form(fields))).rejects.toThrow(message);
});

test("a name's length counts an emoji once", async () => {
  const journal = await openTestJournal();
  await startHabit(journal, form({ name: "🏊".repeat(40) }));
  expect(await journal.database.read(readHabits)).toMatchObject([{ name: "🏊".repeat(40) }]);
});

test("deleting a habit takes its check-ins, and no other's", async () => {
  const [walk, read] = [aHabit("Walk"), aHabit("Read")];
  const checkIns = [aCheckIn(walk, march(4)), aCheckIn(read, march(4))];
  const journal = await openTestJournal({ records: { habits: [walk, read], checkIns } });
  await eraseHabit(journal, walk.id);

  expect(await journal.database.read(readCheckIns)).toEqual([checkIns[1]]);
});

test("habits keep the order they are given, and a new one joins the end", async () => {
  const habits = ["A", "B", "C"].map((name) => aHabit(name));
  const journal = await openTestJournal({ records: { habits } });
  await arrangeHabits(journal, [habits[2].id, habits[0].id]);
  await startHabit(journal, form({ name: "D" }));

  expect((await journal.database.read(readHabits)).map(({ name }) => name)).toEqual([
    "C",
    "A",
    "B",
    "D",
  ]);
});

test("the time zone changes no figure", async () => {
  const zones = {
    "Pacific/Kiritimati": "+14:00",
    "Asia/Kathmandu": "+05:45",
    UTC: "Z",
    "Pacific/Pago_Pago": "-11:00",
  };
  const aDay = fc.tuple(
    fc.boolean(),
    fc.constantFrom("00:01", "12:00", "23:59"),
    fc.constantFrom(...Object.keys(zones)),
  );

  // Each day is lived in its own zone. The figures must be those of the plain list of days.
  const holds = async (days) => {
    const journal = await openTestJournal();
    const { clock } = journal.ports;
    let id;
    for (const [index, [isDone, time, zone]] of days.entries()) {
      clock.set(`${march(3 + index)}T${time}:00${zones[zone]}`, zone);
      id ??= await startHabit(journal, form());
      if (isDone) await checkIn(journal, id, clock.today(), 1);
    }
    const counted = days
      .map(([isDone]) => Number(isDone))
      .join("")
      .replace(/0$/, "");
    const [walk] = await stored(journal, habitsQuery);
    expect(figuresOf(seenOn(clock.today(), walk))).toMatchObject({
      done: counted.replaceAll("0", "").length,
      due: counted.length,
      streak: counted.split("0").at(-1).length,
    });
  };
  await fc.assert(fc.asyncProperty(fc.array(aDay, { minLength: 1 }), holds), {
    seed: 7,
    numRuns: 15,
  });
});
