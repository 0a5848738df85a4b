import { toDay } from "../domain/days";
import { SKIPPED } from "../domain/habits/log";
import { historyOf } from "../domain/habits/states";
import { bestStreakOf, streakOf } from "../domain/habits/streak";
import { tallyOf } from "../domain/habits/tally";
import { aHabit } from "./records";

/** A date in March 2025, where the 3rd is a Monday. */
export const march = (dayOfMonth) => `2025-03-${String(dayOfMonth).padStart(2, "0")}`;

/** `{ habit, log }` with those dates completed, and those skipped. */
export function logged(fields, completed = [], skipped = []) {
  const habit = aHabit("Walk", fields);
  const marks = (dates, mark) => dates.map((date) => [toDay(date), mark]);
  return {
    habit,
    log: new Map([...marks(completed, habit.targetPerDay), ...marks(skipped, SKIPPED)]),
  };
}

export const seenOn = (today, loggedHabit, weekStart = 1) =>
  historyOf(loggedHabit, { today, weekStart });

export const figuresOf = (history) => ({
  ...tallyOf([history]),
  streak: streakOf(history),
  best: bestStreakOf(history),
});
