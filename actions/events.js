import { eventFormSchema } from "../domain/events/schema";
import { accept } from "../domain/refusal";
import { deleteEvent, eventsQuery, putEvents } from "../storage/events";

/** Stores a new event, or with an `id` changes that whole series. */
export async function keepEvent({ database }, form, id) {
  const choices = accept(eventFormSchema, form);
  await database.write((tx) => putEvents(tx, [{ ...choices, id: id ?? tx.newId() }]));
}

export function eraseEvent({ database, queries }, id) {
  const without = (events) => events.filter((event) => event.id !== id);
  const write = database.write((tx) => deleteEvent(tx, id));
  return queries.expect(eventsQuery, without, write);
}
