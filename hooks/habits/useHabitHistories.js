import { useMemo } from "react";
import { useSetting, useToday } from "../../context/journal";
import { keptHistoryOf } from "../../domain/habits/states";
import { habitsQuery } from "../../storage/habits";
import { useLiveQuery } from "../useLiveQuery";

/** Every habit's history in display order, archived ones too. A tick replaces only its own. */
export function useHabitHistories() {
  const loggedHabits = useLiveQuery(habitsQuery);
  const today = useToday();
  const weekStart = useSetting("weekStart");
  return useMemo(
    () => loggedHabits?.map((logged) => keptHistoryOf(logged, { today, weekStart })),
    [loggedHabits, today, weekStart],
  );
}
