import { toDay } from "../days";
import { markOf } from "../habits/log";

/** An export's habits, each as `{ habit, log }`. */
export function loggedHabitsOf({ habits, checkIns }) {
  const logs = new Map(habits.map(({ id }) => [id, new Map()]));
  for (const checkIn of checkIns) {
    const mark = markOf(checkIn);
    if (mark !== 0) logs.get(checkIn.habitId).set(toDay(checkIn.date), mark);
  }
  return habits.map((habit) => ({ habit, log: logs.get(habit.id) }));
}
