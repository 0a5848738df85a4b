// A plan is a schedule and a daily target. A habit holds today's, and keeps its earlier ones.
import { toDate, toDay } from "../days";

export const planOf = ({ scheduleType, weekdays, timesPerWeek, targetPerDay }) => ({
  scheduleType,
  weekdays,
  timesPerWeek,
  targetPerDay,
});

/** Every plan with the last day that it holds for, oldest first. */
export const planSpansOf = (habit) => [
  ...habit.earlierPlans.map((plan) => ({ plan: planOf(plan), lastDay: toDay(plan.until) })),
  { plan: planOf(habit), lastDay: Infinity },
];

export const planOn = (habit, day) => planSpansOf(habit).find(({ lastDay }) => day <= lastDay).plan;

export const isSamePlan = (a, b) =>
  a.scheduleType === b.scheduleType &&
  a.targetPerDay === b.targetPerDay &&
  (a.scheduleType !== "weekdays" || String(a.weekdays) === String(b.weekdays)) &&
  (a.scheduleType !== "timesPerWeek" || a.timesPerWeek === b.timesPerWeek);

/** The `earlierPlans` that keep every day before `day` as it is, whatever plan follows. */
export function plansBefore(habit, day) {
  const spans = planSpansOf(habit);
  const lastKept = spans.findIndex(({ lastDay }) => lastDay >= day - 1);
  return spans
    .slice(0, lastKept + 1)
    .map(({ plan, lastDay }) => ({ until: toDate(Math.min(lastDay, day - 1)), ...plan }));
}
