import { useMemo, useState } from "react";
import { useToday } from "../../context/journal";
import { toDate, toDay } from "../../domain/days";
import { ALL_TIME } from "../../domain/periods";
import { timelineDays } from "../../domain/calendar/timeline";
import { latestEntryDaysQuery } from "../../storage/calendar";
import { eventsQuery } from "../../storage/events";
import { useLastRead } from "../useLastRead";
import { useLiveQuery } from "../useLiveQuery";

const FIRST_COUNT = 60;

/**
 * The timeline's `dates` so far, undefined until they are read. They run back from the day `top`.
 * With none they begin at the latest entry, and leave out the events that are still to come.
 */
export function useTimeline(top) {
  const today = toDay(useToday());
  const [count, setCount] = useState(FIRST_COUNT);
  const latest = useLastRead(useLiveQuery(latestEntryDaysQuery(top ?? ALL_TIME.to, count)));
  const events = useLiveQuery(eventsQuery);
  const dates = useMemo(
    () => latest && events && timelineDays(latest, events, top ?? today).map(toDate),
    [latest, events, top, today],
  );
  return { dates, readMore: () => dates.length === count && setCount(2 * count) };
}
