import { useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { recentDaysTo, tallyOf } from "../../domain/habits/tally";
import { useHabitHistories } from "./useHabitHistories";

/** The habits in use and the archived ones; undefined until they are read. */
export function useDailies() {
  const histories = useHabitHistories();
  const today = toDay(useToday());
  return (
    histories && {
      active: histories.filter(({ habit }) => !habit.archived),
      archived: histories.filter(({ habit }) => habit.archived),
      // An archived habit's past days keep counting.
      consistency: tallyOf(histories, recentDaysTo(today)).consistency,
    }
  );
}
