// Changes to a habit. Each applies from today on, and leaves every earlier day as it was.
import { shiftDate, toDay } from "../days";
import { countOn } from "./log";
import { isSamePlan, planOn, plansBefore } from "./plans";
import { spanOf } from "./states";

export const startedHabit = (choices, { id, createdAt, today }) => ({
  id,
  ...choices,
  archived: false,
  createdAt,
  startDate: today,
  pauses: [],
  earlierPlans: [],
});

export function revisedHabit({ habit, log }, choices, today) {
  if (isSamePlan(habit, choices)) return { ...habit, ...choices };
  const hasPast = spanOf({ habit, log }).from < toDay(today);
  const earlierPlans = hasPast ? plansBefore(habit, toDay(today)) : [];
  // A change taken back on the same day leaves no trace.
  if (hasPast && isSamePlan(earlierPlans.at(-1), choices)) earlierPlans.pop();
  return { ...habit, ...choices, earlierPlans };
}

/** The pause starts tomorrow if today is completed, so that today still counts. */
export function pausedHabit({ habit, log }, today) {
  if (habit.archived) return habit;
  const day = toDay(today);
  const from = countOn(log, day) >= planOn(habit, day).targetPerDay ? shiftDate(today, 1) : today;
  return { ...habit, archived: true, pauses: [...habit.pauses, { from, to: null }] };
}

export function resumedHabit({ habit }, today) {
  const pauses = habit.pauses
    .map(({ from, to }) => ({ from, to: to ?? shiftDate(today, -1) }))
    .filter(({ from, to }) => from <= to);
  return { ...habit, archived: false, pauses };
}
