import { inOrder, nearestOccurrence } from "./occurrences";

/** Each series once: those `coming` with the soonest first, and those `past` with the latest. */
export function agendaOf(events, today) {
  const nearest = events.map((event) => nearestOccurrence(event, today)).sort(inOrder);
  return {
    coming: nearest.filter(({ to }) => to >= today),
    past: nearest.filter(({ to }) => to < today).reverse(),
  };
}
