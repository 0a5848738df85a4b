import { pausedHabit, resumedHabit, revisedHabit, startedHabit } from "../domain/habits/changes";
import { habitFormSchema } from "../domain/habits/schema";
import { Refusal, accept } from "../domain/refusal";
import {
  deleteLoggedHabit,
  habitsQuery,
  putHabits,
  readLoggedHabits,
  writeHabitOrder,
} from "../storage/habits";

/** Starts a habit today, and returns its id. */
export async function startHabit({ database, ports }, form) {
  const choices = accept(habitFormSchema, form);
  const today = ports.clock.today();
  return database.write(async (tx) => {
    const habit = startedHabit(choices, { id: tx.newId(), createdAt: tx.now, today });
    await putHabits(tx, [habit]);
    return habit.id;
  });
}

export async function reviseHabit(journal, id, form) {
  const choices = accept(habitFormSchema, form);
  await changeHabit(journal, id, (logged, today) => revisedHabit(logged, choices, today));
}

export const archiveHabit = (journal, id) => changeHabit(journal, id, pausedHabit);

export const resumeHabit = (journal, id) => changeHabit(journal, id, resumedHabit);

/** Removes the habit with all of its check-ins. */
export const eraseHabit = ({ database }, id) => database.write((tx) => deleteLoggedHabit(tx, id));

export function arrangeHabits({ database, queries }, ids) {
  const placeOf = ({ habit }) => (ids.includes(habit.id) ? ids.indexOf(habit.id) : ids.length);
  const arranged = (loggedHabits) => [...loggedHabits].sort((a, b) => placeOf(a) - placeOf(b));
  const write = database.write((tx) => writeHabitOrder(tx, ids));
  return queries.expect(habitsQuery, arranged, write);
}

function changeHabit({ database, ports }, id, change) {
  const today = ports.clock.today();
  return database.write(async (tx) => {
    const [logged] = await readLoggedHabits(tx, id);
    if (!logged) throw new Refusal("That habit is no longer here.");
    await putHabits(tx, [change(logged, today)]);
  });
}
