import { daysIn, overlapOf, periodsIn } from "../periods";
import { moodOn } from "./mood";

/**
 * A point for each "day", "week", "month" or "year" of the range: its days as `{ from, to }`, and
 * their mood. A week that reaches past the range is cut to it. A gap has a null average.
 */
export const trendOf = (ratings, range, grain, weekStart) =>
  periodsIn(grain, range, weekStart).map((period) => {
    const within = overlapOf(period, range);
    return { ...within, ...moodOn(ratings, daysIn(within)) };
  });

/** How many of `days` fall in each point. */
export function countsAlong(points, days) {
  const listed = new Set(days);
  return points.map((point) => daysIn(point).filter((day) => listed.has(day)).length);
}

/** The index of the rated point nearest to a position along the points; -1 if none is rated. */
export function nearestRated(points, position) {
  let nearest = -1;
  points.forEach(({ days }, index) => {
    const isNearer = nearest < 0 || Math.abs(index - position) < Math.abs(nearest - position);
    if (days > 0 && isNearer) nearest = index;
  });
  return nearest;
}

/** The index of the next rated point before (-1) or after (1) this one; -1 at the end. */
export function ratedBeside(points, index, step) {
  for (let i = index + step; points[i]; i += step) if (points[i].days > 0) return i;
  return -1;
}
