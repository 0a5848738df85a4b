// A habit's log maps day numbers to marks. A mark is the day's count, or SKIPPED.
import { toDay } from "../days";
import { Refusal } from "../refusal";

export const SKIPPED = -1;

const markOf = ({ count, skipped }) => (skipped ? SKIPPED : count);

export const markOn = (log, day) => log.get(day) ?? 0;

export const countOn = (log, day) => Math.max(0, markOn(log, day));

export function requireCount(count) {
  if (!Number.isSafeInteger(count) || count < 0) throw new Refusal("That is not a valid count.");
}

/** The `{ habit, log }` with one day's mark set. It is the same object if nothing changes. */
export function withMark(logged, day, mark) {
  if (markOn(logged.log, day) === mark) return logged;
  const log = new Map(logged.log);
  if (mark === 0) log.delete(day);
  else log.set(day, mark);
  return { habit: logged.habit, log };
}

/** Each habit as `{ habit, log }`, from plain check-ins. */
export function loggedHabitsOf({ habits, checkIns }) {
  const logs = new Map(habits.map(({ id }) => [id, new Map()]));
  for (const checkIn of checkIns) {
    const mark = markOf(checkIn);
    if (mark !== 0) logs.get(checkIn.habitId).set(toDay(checkIn.date), mark);
  }
  return habits.map((habit) => ({ habit, log: logs.get(habit.id) }));
}
