import { useMemo } from "react";
import { useToday } from "../context/journal";
import { toDay } from "../domain/days";
import { agendaOf } from "../domain/events/agenda";
import { eventsQuery } from "../storage/events";
import { useLiveQuery } from "./useLiveQuery";

/** `{ coming, past }` as seen from today; undefined until the events are read. */
export function useAgenda() {
  const events = useLiveQuery(eventsQuery);
  const today = toDay(useToday());
  return useMemo(() => events && agendaOf(events, today), [events, today]);
}
