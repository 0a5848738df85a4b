import { foldCase } from "../text";

/** Those of the starter habits that no habit is named after yet. */
export function notYetStarted(starters, habits) {
  const taken = new Set(habits.map(({ name }) => foldCase(name)));
  return starters.filter(({ name }) => !taken.has(foldCase(name)));
}
