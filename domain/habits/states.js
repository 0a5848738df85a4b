// The one place that says what a day of a habit was. Every figure and drawing reads these states.
import { toDay, weekdayOf } from "../days";
import { weekOf } from "../periods";
import { SKIPPED } from "./log";
import { planSpansOf } from "./plans";

/** Not due, paused, skipped, before the start or still to come. */
export const OFF = 0;
/** Due and completed. */
export const DONE = 1;
/** Due, over, and not completed. */
export const MISSED = 2;
/** Today, due, and not completed yet. */
export const OPEN = 3;
/** Completed though not due. */
export const EXTRA = 4;
/** For N times a week: let go while the week could still be met. */
export const SPARE = 5;

export const isCompleted = (state) => state === DONE || state === EXTRA;

export const isLetGo = (state) => state === MISSED || state === SPARE;

/** A habit's history: `{ habit, log }` with the state of each day, `states[0]` being day `from`. */
export function historyOf({ habit, log }, { today, weekStart }) {
  const { from, to } = spanOf({ habit, log });
  const range = { from, to: Math.max(to, toDay(today)) };
  return { habit, log, from, states: walk({ habit, log }, range, toDay(today), weekStart) };
}

const kept = new WeakMap();

/** As `historyOf`, but worked out only once for a `{ habit, log }` that has not been replaced. */
export function keptHistoryOf(logged, { today, weekStart }) {
  const last = kept.get(logged);
  if (last?.today === today && last.weekStart === weekStart) return last.history;
  const history = historyOf(logged, { today, weekStart });
  kept.set(logged, { today, weekStart, history });
  return history;
}

export const stateOn = ({ from, states }, day) => states[day - from] ?? OFF;

/** Whether the habit is waiting to be done on that day, if nothing more is ticked before then. */
export function isWaitingOn(history, day, weekStart) {
  if (day < history.from) return false;
  const from = Math.max(history.from, weekOf(day, weekStart).from);
  return walk(history, { from, to: day }, day, weekStart)[day - from] === OPEN;
}

/** From the start to the last check-in. One before the start date moves the start back to it. */
export function spanOf({ habit, log }) {
  let from = toDay(habit.startDate);
  let to = from;
  log.forEach((mark, day) => {
    if (mark > 0 && day < from) from = day;
    if (day > to) to = day;
  });
  return { from, to };
}

/** `from` is the habit's first day or a week's: a state depends only on its week's earlier days. */
function walk({ habit, log }, { from, to }, today, weekStart) {
  const states = new Uint8Array(to - from + 1);
  const paused = pausedDaysOf(habit, from, to);
  const plans = planSpansOf(habit);
  let planIndex = 0;
  let completedInWeek = 0;
  let letGoInWeek = 0;

  for (let day = from, weekday = weekdayOf(from); day <= to; day++, weekday = (weekday + 1) % 7) {
    if (weekday === weekStart) completedInWeek = letGoInWeek = 0;
    while (plans[planIndex].lastDay < day) planIndex++;

    const { scheduleType, weekdays, timesPerWeek, targetPerDay } = plans[planIndex].plan;
    const mark = log.get(day) ?? 0;
    const completed = mark >= targetPerDay;
    const active = day <= today && mark !== SKIPPED && !paused[day - from];
    const weekly = scheduleType === "timesPerWeek";
    const scheduled = weekly
      ? completedInWeek < timesPerWeek
      : scheduleType === "daily" || weekdays.includes(weekday);

    let state;
    if (!active || !scheduled) state = completed ? EXTRA : OFF;
    else if (completed) state = DONE;
    else if (day === today) state = OPEN;
    // At 3 a week, four days can be let go. The fifth leaves too few, and is the first miss.
    else state = weekly && letGoInWeek < 7 - timesPerWeek ? SPARE : MISSED;
    states[day - from] = state;

    if (completed) completedInWeek++;
    else if (active) letGoInWeek++;
  }
  return states;
}

function pausedDaysOf(habit, from, to) {
  const paused = new Uint8Array(to - from + 1);
  for (const pause of habit.pauses) {
    const lastDay = pause.to === null ? to : toDay(pause.to);
    paused.fill(1, Math.max(0, toDay(pause.from) - from), Math.max(0, lastDay - from + 1));
  }
  return paused;
}
