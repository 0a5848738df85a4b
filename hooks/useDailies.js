import { useToday } from "../context/journal";
import { toDay } from "../domain/days";
import { tallyOf } from "../domain/habits/tally";
import { useHabitHistories } from "./useHabitHistories";

export const RECENT_DAYS = 30;

/** The habits in use and the archived ones; undefined until they are read. */
export function useDailies() {
  const histories = useHabitHistories();
  const today = toDay(useToday());
  return (
    histories && {
      active: histories.filter(({ habit }) => !habit.archived),
      archived: histories.filter(({ habit }) => habit.archived),
      // An archived habit's past days keep counting.
      consistency: tallyOf(histories, { from: today - RECENT_DAYS + 1, to: today }).consistency,
    }
  );
}
