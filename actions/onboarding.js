import { notYetStarted } from "../domain/habits/starters";
import { readHabits } from "../storage/habits";
import { startHabit } from "./habits";
import { changeSettings } from "./settings";

/** A journal that came over from another phone may have a starter habit already. */
export async function leaveOnboarding(journal, { starters, reminderTime }) {
  const habits = await journal.database.read(readHabits);
  for (const starter of notYetStarted(starters, habits)) await startHabit(journal, starter);
  await changeSettings(journal, { reminderTime, onboarded: true });
}
