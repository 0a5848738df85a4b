import { useMemo } from "react";
import { occurrencesByDay } from "../../domain/events/occurrences";
import { eventsQuery } from "../../storage/events";
import { useLiveQuery } from "../useLiveQuery";

/** A map from the range's days to the occurrences that span them; undefined until it is read. */
export function useOccurrences({ from, to }) {
  const events = useLiveQuery(eventsQuery);
  return useMemo(() => events && occurrencesByDay(events, { from, to }), [events, from, to]);
}
