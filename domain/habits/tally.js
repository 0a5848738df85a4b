import { percentOf } from "../figures";
import { ALL_TIME } from "../periods";
import { DONE, EXTRA, MISSED, OPEN, stateOn } from "./states";

export const RECENT_DAYS = 30;

/** The range that Dailies draws and sums up. */
export const recentDaysTo = (today) => ({ from: today - RECENT_DAYS + 1, to: today });

/**
 * Pools the habits' days in a range. `due` is done plus missed, so today counts once it is done:
 * 3 done and 1 missed is 75%. With no due days, `consistency` is null. A `step` of 7 takes only
 * the weekday that the range begins on.
 */
export function tallyOf(histories, range = ALL_TIME, step = 1) {
  let done = 0;
  let missed = 0;
  let extra = 0;
  for (const { from, states } of histories) {
    const last = Math.min(range.to - from, states.length - 1);
    for (let i = Math.max(range.from - from, 0); i <= last; i += step) {
      if (states[i] === DONE) done++;
      else if (states[i] === MISSED) missed++;
      else if (states[i] === EXTRA) extra++;
    }
  }
  return { done, due: done + missed, extra, consistency: percentOf(done, done + missed) };
}

/** One day across habits, as in "2 of 3 done". An extra joins both numbers; an open one, `total`. */
export function progressOn(histories, day) {
  let completed = 0;
  let total = 0;
  for (const history of histories) {
    const state = stateOn(history, day);
    if (state === DONE || state === EXTRA) completed++;
    if (state === DONE || state === EXTRA || state === MISSED || state === OPEN) total++;
  }
  return { completed, total };
}
