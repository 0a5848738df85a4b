import { toDay } from "../domain/days";
import { withMark } from "../domain/habits/log";
import { readLogs, readMarksOn } from "./checkIns";
import { upsertRows } from "./sql";

/** Every habit as `{ habit, log }`, in display order. A check-in replaces its own habit alone. */
export const habitsQuery = {
  key: "habits",
  tables: ["habits", "checkIns"],
  read: (db) => readLoggedHabits(db),
  async reread(db, loggedHabits, dates) {
    let updated = loggedHabits;
    for (const date of dates) {
      const marks = await readMarksOn(db, date);
      updated = updated.map((one) => withMark(one, toDay(date), marks.get(one.habit.id) ?? 0));
    }
    return updated;
  },
};

const FIELDS = [
  "id",
  "name",
  "icon",
  "color",
  "scheduleType",
  "weekdays",
  "timesPerWeek",
  "targetPerDay",
  "reminderTime",
  "archived",
  "createdAt",
  "startDate",
  "pauses",
  "earlierPlans",
];

export async function readHabits(db) {
  const rows = await db.all(`SELECT ${FIELDS} FROM habits ORDER BY position`);
  return rows.map((row) => ({
    ...row,
    archived: Boolean(row.archived),
    weekdays: JSON.parse(row.weekdays),
    pauses: JSON.parse(row.pauses),
    earlierPlans: JSON.parse(row.earlierPlans),
  }));
}

/** Every habit with its log, or only the one with that id. */
export async function readLoggedHabits(db, onlyId) {
  const habits = (await readHabits(db)).filter(({ id }) => !onlyId || id === onlyId);
  const logs = await readLogs(
    db,
    habits.map(({ id }) => id),
  );
  return habits.map((habit, index) => ({ habit, log: logs[index] }));
}

/** Stores whole habits. A known one keeps its place, and new ones join the end in order. */
export async function putHabits(tx, habits) {
  const known = await tx.all("SELECT id, position FROM habits ORDER BY position");
  const positions = new Map(known.map(({ id, position }) => [id, position]));
  const end = (known.at(-1)?.position ?? -1) + 1;
  const rows = habits.map((habit, i) => ({
    ...habit,
    position: positions.get(habit.id) ?? end + i,
  }));
  await upsertRows(tx, { table: "habits", key: ["id"], columns: [...FIELDS, "position"] }, rows);
  tx.touch("habits");
}

/** Puts the habits with these ids first, in this order. The others follow as they were. */
export async function writeHabitOrder(tx, ids) {
  const order = new Set([...ids, ...(await readHabits(tx)).map(({ id }) => id)]);
  await tx.run(
    `UPDATE habits SET position = listed.key FROM json_each(?) AS listed
     WHERE habits.id = listed.value`,
    [JSON.stringify([...order])],
  );
  tx.touch("habits");
}

export async function deleteLoggedHabit(tx, id) {
  await tx.run("DELETE FROM habits WHERE id = ?", [id]);
  tx.touch("habits");
  tx.touch("checkIns");
}
