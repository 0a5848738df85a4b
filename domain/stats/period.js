import { periodOf, yearOf } from "../periods";
import { overallMood } from "./mood";
import { ratingsIn } from "./ratings";

export const NO_DAYS = { from: 1, to: 0 };

/** The week, month or year around `day`, or all of the journal, with its mood and the one before. */
export function statsPeriodOf(unit, day, { outline, histories, today, weekStart }) {
  const isAll = unit === "all";
  const span = {
    from: Math.min(today, outline.first ?? today, ...histories.map(({ from }) => from)),
    to: Math.max(today, outline.last ?? today),
  };
  // All is the sum of the journal's years, so a birthday does not count back to its birth.
  const range = isAll
    ? { from: yearOf(span.from).from, to: yearOf(span.to).to }
    : periodOf(unit, day, weekStart);
  const before = isAll ? NO_DAYS : periodOf(unit, range.from - 1, weekStart);
  const ratings = isAll ? outline.ratings : ratingsIn(outline.ratings, range);
  return {
    unit,
    day,
    span,
    range,
    ratings,
    histories,
    mood: overallMood(ratings),
    before: { ...before, ...overallMood(ratingsIn(outline.ratings, before)) },
  };
}
