// One day of one habit, as Today, the strips and the month show it.
import { toDay } from "../days";
import { weekOf } from "../periods";
import { SKIPPED, countOn, markOn } from "./log";
import { planOn } from "./plans";
import { EXTRA, MISSED, OFF, OPEN, isCompleted, stateOn } from "./states";
import { tallyOf } from "./tally";

/** How a day is drawn and named: "done", "partly", "skipped", "missed", "open" or "rest". */
export function lookOn(history, day) {
  const state = stateOn(history, day);
  const mark = markOn(history.log, day);
  if (isCompleted(state)) return "done";
  if (mark > 0) return "partly";
  if (mark === SKIPPED) return "skipped";
  if (state === MISSED) return "missed";
  return state === OPEN ? "open" : "rest";
}

export const standingOn = (history, day) => ({
  look: lookOn(history, day),
  count: countOn(history.log, day),
  target: planOn(history.habit, day).targetPerDay,
});

/** `{ completed, needed }` days in that day's week, or null unless it is N times a week. */
export function weekProgressOn(history, day, weekStart) {
  const plan = planOn(history.habit, day);
  if (plan.scheduleType !== "timesPerWeek") return null;
  const { done, extra } = tallyOf([history], weekOf(day, weekStart));
  return { completed: done + extra, needed: plan.timesPerWeek };
}

/** Whether the day's list holds the habit: it is due, was skipped, or is done for the week. */
export function isListedOn(history, day) {
  const state = stateOn(history, day);
  if (state !== OFF && state !== EXTRA) return true;
  if (day < history.from || isPausedOn(history.habit, day)) return false;
  const isWeekly = planOn(history.habit, day).scheduleType === "timesPerWeek";
  return isWeekly || markOn(history.log, day) === SKIPPED;
}

/** A habit that is not on the day's list still gets its row once it has a check-in. */
export const isToTickOn = (history, day) =>
  isListedOn(history, day) || countOn(history.log, day) > 0;

const isPausedOn = ({ pauses }, day) =>
  pauses.some(({ from, to }) => toDay(from) <= day && (to === null || day <= toDay(to)));
