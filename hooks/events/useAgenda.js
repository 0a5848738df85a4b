import { useMemo } from "react";
import { agendaOf } from "../../domain/events/agenda";
import { eventsQuery } from "../../storage/events";
import { useLiveQuery } from "../useLiveQuery";

/** `{ coming, past }` as seen from that day; undefined until the events are read. */
export function useAgenda(day) {
  const events = useLiveQuery(eventsQuery);
  return useMemo(() => events && agendaOf(events, day), [events, day]);
}
