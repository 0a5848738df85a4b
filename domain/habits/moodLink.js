import { averageOf } from "../figures";
import { isCompleted, isLetGo, stateOn } from "./states";

export const LINK_DAYS_NEEDED = 5;

/**
 * The average rating on a habit's completed days, and on those it was let go. `ratings` maps day
 * numbers to ratings. The link may be shown once neither side has `daysNeeded` left.
 */
export function moodLinkOf(history, ratings) {
  const done = sideOf(history, ratings, isCompleted);
  const notDone = sideOf(history, ratings, isLetGo);
  return { done, notDone, isReady: done.daysNeeded + notDone.daysNeeded === 0 };
}

function sideOf(history, ratings, isOnSide) {
  let sum = 0;
  let days = 0;
  ratings.forEach((rating, day) => {
    if (!isOnSide(stateOn(history, day))) return;
    sum += rating;
    days++;
  });
  return { average: averageOf(sum, days), days, daysNeeded: Math.max(0, LINK_DAYS_NEEDED - days) };
}
