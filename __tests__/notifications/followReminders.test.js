import { checkIn, skipDay } from "../../actions/checkIns";
import { completeEntry, rateDay } from "../../actions/entries";
import { archiveHabit, eraseHabit } from "../../actions/habits";
import { choosePin } from "../../actions/lock";
import { changeSettings } from "../../actions/settings";
import { createMemoryNotifier } from "../../dev/standIns/memoryNotifier";
import { followReminders } from "../../notifications/followReminders";
import { aPhone, openTestJournal, restart } from "../../test/journal";
import { aCheckIn, aHabit } from "../../test/records";

const MONDAY = "2027-01-11";

beforeEach(() => jest.useFakeTimers());

async function reminding({
  daily = null,
  now = `${MONDAY}T12:00Z`,
  timeZone,
  isAllowed,
  ...records
}) {
  const ports = { ...aPhone({ now, timeZone }), notifier: createMemoryNotifier(isAllowed) };
  const journal = await openTestJournal({ ports, records, followers: [followReminders] });
  await changeSettings(journal, { reminderTime: daily });
  return journal;
}

/** What the Notifier holds after a wait, as "01-11 18:00 Walk" in UTC. */
async function pending({ ports }, wait = 1000) {
  await jest.advanceTimersByTimeAsync(wait);
  return ports.notifier.plan
    .getState()
    .map(
      ({ time, message }) =>
        `${time.toISOString().slice(5, 16).replace("T", " ")} ${message.title}`,
    );
}

const at18 = (name, fields) => aHabit(name, { reminderTime: "18:00", ...fields });

test("finished at noon, neither fires that day, and both go on while the person stays away", async () => {
  const gym = at18("Gym", { scheduleType: "weekdays", weekdays: [1, 3, 5] });
  const journal = await reminding({ daily: "21:00", habits: [gym] });
  await rateDay(journal, MONDAY, 7);
  expect((await pending(journal)).slice(0, 2)).toEqual([
    "01-11 18:00 Gym",
    "01-11 21:00 How was your day?",
  ]);

  await checkIn(journal, gym.id, MONDAY, 1);
  await completeEntry(journal, MONDAY);
  journal.ports.lifecycle.set("background");

  const plan = await pending(journal, 0);
  expect(plan.filter((line) => line.endsWith("Gym")).slice(0, 3)).toEqual(
    [13, 15, 18].map((day) => `01-${day} 18:00 Gym`),
  );
  expect(plan.filter((line) => !line.endsWith("Gym"))).toEqual(
    Array.from({ length: 14 }, (_, i) => `01-${12 + i} 21:00 How was your day?`),
  );
});

test("nothing is held for a habit that was archived, nor for one that was deleted", async () => {
  const habits = ["Walk", "Read"].map((name) => aHabit(name, { reminderTime: "08:00" }));
  const journal = await reminding({ habits });
  expect(await pending(journal)).toHaveLength(60);

  await archiveHabit(journal, habits[0].id);
  await eraseHabit(journal, habits[1].id);
  expect(await pending(journal)).toEqual([]);
});

test("a day that is partly done still reminds, and a skipped one does not", async () => {
  const water = at18("Water", { targetPerDay: 8 });
  const journal = await reminding({ habits: [water] });
  await skipDay(journal, water.id, MONDAY);
  expect((await pending(journal))[0]).toBe("01-12 18:00 Water");
  await checkIn(journal, water.id, MONDAY, 7);
  expect((await pending(journal))[0]).toBe("01-11 18:00 Water");
});

test("a weekly habit rests once its week is met, until the chosen week start", async () => {
  const swim = at18("Swim", { scheduleType: "timesPerWeek", timesPerWeek: 2 });
  const checkIns = [aCheckIn(swim, MONDAY), aCheckIn(swim, "2027-01-12")];
  const journal = await reminding({ now: "2027-01-14T12:00Z", habits: [swim], checkIns });
  expect((await pending(journal))[0]).toBe("01-18 18:00 Swim");
  await changeSettings(journal, { weekStart: 0 });
  expect((await pending(journal))[0]).toBe("01-17 18:00 Swim");
});

test("21:00 stays 21:00 through London’s clock change, and after a move to Tokyo", async () => {
  const now = "2027-03-27T09:00Z";
  const journal = await reminding({ daily: "21:00", now, timeZone: "Europe/London" });
  const hours = async () => (await pending(journal)).map((line) => line.slice(6, 11));
  expect(await hours()).toEqual(["21:00", ...Array(13).fill("20:00")]);

  journal.ports.lifecycle.set("background");
  await pending(journal);
  journal.ports.clock.set(now, "Asia/Tokyo");
  journal.ports.lifecycle.set("active");
  expect(await hours()).toEqual(Array(14).fill("12:00"));
});

test("20 habits share 46 slots, nearest first, beside the daily reminder’s 14", async () => {
  const habits = Array.from({ length: 20 }, (_, i) =>
    aHabit(`Habit ${i}`, { reminderTime: `08:${39 - i}` }),
  );
  const plan = await pending(await reminding({ daily: "21:00", habits }));
  expect(plan).toHaveLength(60);
  expect(plan.findLast((line) => line.includes("Habit"))).toBe("01-14 08:25 Habit 14");
  expect(plan.at(-1)).toBe("01-24 21:00 How was your day?");
});

test("a run of ticks is planned for once, afterwards, and touches only what differs", async () => {
  const walk = at18("Walk");
  const journal = await reminding({ daily: "21:00", habits: [walk] });
  await pending(journal);
  const calls = ["schedule", "cancel", "cancelAll"].map((name) =>
    jest.spyOn(journal.ports.notifier, name),
  );
  const counts = () => calls.map(({ mock }) => mock.calls.length);

  for (const count of [1, 0, 1]) await checkIn(journal, walk.id, MONDAY, count);
  await pending(journal, 0);
  expect(counts()).toEqual([0, 0, 0]);
  await pending(journal);
  expect(counts()).toEqual([1, 1, 0]);
});

test("with the lock on, no reminder names a habit", async () => {
  const journal = await reminding({ habits: [at18("Therapy"), at18("Pills")] });
  expect((await pending(journal))[0]).toBe("01-11 18:00 Therapy");
  await choosePin(journal, "1234");
  expect((await pending(journal)).slice(0, 2)).toEqual([
    "01-11 18:00 Your Dailies",
    "01-12 18:00 Your Dailies",
  ]);
  expect(JSON.stringify(journal.ports.notifier.plan.getState())).not.toMatch(/Therapy|Pills/);
});

test("permission is first needed with a reminder, and is taken up on return once granted", async () => {
  const isAllowed = jest.fn(() => false);
  const journal = await reminding({ isAllowed, habits: [aHabit("Walk")] });
  await pending(journal);
  expect(isAllowed).not.toHaveBeenCalled();

  await changeSettings(journal, { reminderTime: "21:00" });
  journal.ports.lifecycle.set("background");
  expect(await pending(journal)).toEqual([]);
  expect(journal.refusedReminders.getState()).toBe(1);

  isAllowed.mockReturnValue(true);
  journal.ports.lifecycle.set("active");
  expect(await pending(journal)).toHaveLength(14);
  expect(journal.refusedReminders.getState()).toBe(0);
});

test("a permission taken back while away is noticed on return, though the plan is the same", async () => {
  const isAllowed = jest.fn(() => true);
  const journal = await reminding({ daily: "21:00", isAllowed });
  journal.ports.lifecycle.set("background");
  await pending(journal);

  isAllowed.mockReturnValue(false);
  journal.ports.lifecycle.set("active");
  await pending(journal);
  expect(journal.refusedReminders.getState()).toBe(1);
});

test("a call that failed is made again by the next plan", async () => {
  const journal = await reminding({ daily: "21:00" });
  await pending(journal);
  jest.spyOn(journal.ports.notifier, "cancel").mockRejectedValueOnce(new Error("Busy."));
  await changeSettings(journal, { reminderTime: null });
  expect(await pending(journal)).toHaveLength(1);
  journal.ports.lifecycle.set("background");
  expect(await pending(journal)).toEqual([]);
});

test("a change that the app was closed too soon to follow is caught up at the next start", async () => {
  const journal = await reminding({ daily: "21:00" });
  expect(await pending(journal)).toHaveLength(14);
  await changeSettings(journal, { reminderTime: null });
  expect(await pending(await restart(journal, [followReminders]))).toEqual([]);
});
