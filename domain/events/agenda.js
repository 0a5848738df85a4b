import { inOrder, nearestOccurrence } from "./occurrences";

/** Each series once: those `coming` with the soonest first, and those `past` with the latest. */
export function agendaOf(events, day) {
  const nearest = events.map((event) => nearestOccurrence(event, day)).sort(inOrder);
  return {
    coming: nearest.filter(({ to }) => to >= day),
    past: nearest.filter(({ to }) => to < day).sort((a, b) => b.to - a.to || inOrder(b, a)),
  };
}
