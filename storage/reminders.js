import { loggedHabitsOf } from "../domain/habits/log";
import { readHabits } from "./habits";

/** What the reminder plan depends on from that date onwards, however long the journal is. */
export async function readReminderGrounds(db, since) {
  const habits = (await readHabits(db)).filter((habit) => habit.reminderTime && !habit.archived);
  const checkIns = await db.all(
    `SELECT habitId, date, count, skipped FROM checkIns
     WHERE habitId IN (SELECT value FROM json_each(?)) AND date >= ?`,
    [JSON.stringify(habits.map(({ id }) => id)), since],
  );

  return {
    loggedHabits: loggedHabitsOf({ habits, checkIns }),
    completeDates: await db.json(
      "SELECT json_group_array(date) FROM entries WHERE date >= ? AND status = 'complete'",
      [since],
    ),
  };
}
