import { toDay } from "../domain/days";
import { requireBegun, requireDate } from "../domain/entries/entry";
import { SKIPPED, requireCount, withMark } from "../domain/habits/log";
import { writeMark } from "../storage/checkIns";
import { ensureEntry } from "../storage/entries";
import { habitsQuery } from "../storage/habits";

/** Sets the day's count, which also clears a skip. A check-in makes the day's draft entry. */
export async function checkIn(journal, habitId, date, count) {
  requireCount(count);
  await markDay(journal, habitId, date, count);
}

/** Excuses the day, and clears its count. */
export const skipDay = (journal, habitId, date) => markDay(journal, habitId, date, SKIPPED);

async function markDay({ database, queries, ports }, habitId, date, mark) {
  requireDate(date);
  if (mark !== 0) requireBegun(date, ports.clock.today());

  const marked = (loggedHabits) =>
    loggedHabits.map((one) => (one.habit.id === habitId ? withMark(one, toDay(date), mark) : one));
  const write = database.write(async (tx) => {
    await writeMark(tx, habitId, date, mark);
    if (mark > 0) await ensureEntry(tx, date);
  });
  await queries.expect(habitsQuery, marked, write);
}
