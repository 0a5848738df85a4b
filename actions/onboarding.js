import { foldCase } from "../domain/text";
import { readHabits } from "../storage/habits";
import { startHabit } from "./habits";
import { changeSettings } from "./settings";

/** A journal that came over from another phone may have a starter habit already. */
export async function leaveOnboarding(journal, { starters, reminderTime }) {
  const known = (await journal.database.read(readHabits)).map(({ name }) => foldCase(name));
  for (const starter of starters) {
    if (!known.includes(foldCase(starter.name))) await startHabit(journal, starter);
  }
  await changeSettings(journal, { reminderTime, onboarded: true });
}
