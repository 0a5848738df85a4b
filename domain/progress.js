// Long work takes a `report(stage, share)` and awaits it between steps. That is where the screen
// gets its turn to draw, and where the work stops, by a thrown Cancelled, if it is called off.

import { totalOf } from "./lists";

const RECORDS_PER_STEP = 250;

export class Cancelled extends Error {
  name = "Cancelled";
}

/** The report for work that nobody watches. */
export const unwatched = async () => {};

/** Gives `visit(slice, name, start)` each of the named lists in turn, a few records at a time. */
export async function eachSlice(lists, stage, report, visit) {
  const total = totalOf(Object.values(lists).map((list) => list.length));
  let done = 0;
  for (const [name, list] of Object.entries(lists)) {
    for (let start = 0; start < list.length; start += RECORDS_PER_STEP) {
      await report(stage, (done + start) / total);
      await visit(list.slice(start, start + RECORDS_PER_STEP), name, start);
    }
    done += list.length;
  }
}

/** Gives `visit(record, index)` each record of one list. */
export const eachRecord = (list, stage, report, visit) =>
  eachSlice({ list }, stage, report, (slice, _, start) => {
    slice.forEach((record, index) => visit(record, start + index));
  });
