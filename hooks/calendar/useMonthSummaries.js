import { useMemo } from "react";
import { monthSummariesOf } from "../../domain/calendar/monthSummaries";
import { glanceQuery } from "../../storage/calendar";
import { eventsQuery } from "../../storage/events";
import { useHabitHistories } from "../habits/useHabitHistories";
import { useLiveQuery } from "../useLiveQuery";

/** A summary of each of the range's months; undefined until they are read. */
export function useMonthSummaries({ from, to }) {
  const glance = useLiveQuery(glanceQuery({ from, to }));
  const events = useLiveQuery(eventsQuery);
  const histories = useHabitHistories();
  return useMemo(
    () =>
      glance &&
      events &&
      histories &&
      monthSummariesOf({ from, to }, { ...glance, events, histories }),
    [from, to, glance, events, histories],
  );
}
