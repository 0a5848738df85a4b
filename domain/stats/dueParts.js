import { tallyOf } from "../habits/tally";
import { periodsIn } from "../periods";

/**
 * Several whole years by "year", one by "month", and a month or a week by "day". The `parts` are
 * those in which a habit was due, newest first, each with its `tally`.
 */
export function duePartsOf(histories, range) {
  const length = range.to - range.from + 1;
  const grain = length > 366 ? "year" : length > 31 ? "month" : "day";
  const parts = periodsIn(grain, range)
    .map((part) => ({ ...part, tally: tallyOf(histories, part) }))
    .filter(({ tally }) => tally.due > 0);
  return { grain, parts: parts.reverse() };
}
