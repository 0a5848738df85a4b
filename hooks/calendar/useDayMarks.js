import { useMemo } from "react";
import { progressOn } from "../../domain/habits/tally";
import { glanceQuery } from "../../storage/calendar";
import { useHabitHistories } from "../habits/useHabitHistories";
import { useLiveQuery } from "../useLiveQuery";
import { useOccurrences } from "../events/useOccurrences";

/** `marksOn(day)` gives what a calendar marks on a day of the range. Undefined until it is read. */
export function useDayMarks(range) {
  const glance = useLiveQuery(glanceQuery(range));
  const occurrences = useOccurrences(range);
  const histories = useHabitHistories();
  return useMemo(() => {
    if (!glance || !occurrences || !histories) return undefined;
    return (day) => ({
      rating: glance.ratings.get(day),
      photoCount: glance.photoCounts.get(day) ?? 0,
      occurrences: occurrences.get(day) ?? [],
      dailies: progressOn(histories, day),
    });
  }, [glance, occurrences, histories]);
}
