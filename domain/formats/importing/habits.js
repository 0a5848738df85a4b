// A routine is a habit of another app: `{ name, plan, archived, marks }`, with a `change` in words
// if it has no equal here. A mark is `{ date, count, skipped }`.
import { accentAt } from "../../../constants/accents";
import { LONGEST_HABIT_NAME } from "../../habits/schema";
import { foldCase, tidyName } from "../../text";
import { writtenAt } from "./entries";
import { createNameFitter, idFromName } from "./names";

/** Due on that many days a week, and on one at least. */
export const weeklyPlan = (days, targetPerDay = 1) =>
  days >= 7
    ? { scheduleType: "daily", targetPerDay }
    : { scheduleType: "timesPerWeek", timesPerWeek: Math.max(1, days), targetPerDay };

export async function habitsOf({ routines = [] }, { report, findings, today }) {
  const fit = createNameFitter(LONGEST_HABIT_NAME, findings);
  const namesakes = new Map();
  const found = { habits: [], checkIns: [], habitChanges: new Map() };

  for (const [index, { plan, archived, marks, change, ...routine }] of routines.entries()) {
    await report("Putting the habits together", index / routines.length);
    const name = tidyName(routine.name) || "Unnamed habit";
    const ordinal = (namesakes.get(foldCase(name)) ?? 0) + 1;
    namesakes.set(foldCase(name), ordinal);
    const id = `habit-${idFromName(`${name} ${ordinal}`)}`;
    const startDate = marks.reduce(
      (first, { date }) => (date < first ? date : first),
      marks[0]?.date ?? today,
    );

    found.habits.push({
      id,
      name: fit(name),
      icon: "circle-check",
      color: accentAt(index),
      ...plan,
      archived,
      startDate,
      createdAt: writtenAt({ date: startDate }),
    });
    found.habitChanges.set(id, change);
    for (const mark of bestOfEachDay(marks)) {
      if (mark.skipped) findings.remark("skip", mark);
      found.checkIns.push({
        ...mark,
        id: `${id}-${mark.date}`,
        habitId: id,
        updatedAt: writtenAt(mark),
      });
    }
  }
  return found;
}

function bestOfEachDay(marks) {
  const best = new Map();
  for (const mark of marks.filter(({ count, skipped }) => count > 0 || skipped)) {
    if (mark.count >= (best.get(mark.date)?.count ?? 0)) best.set(mark.date, mark);
  }
  return best.values();
}
