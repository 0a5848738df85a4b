import { eventFormSchema } from "../domain/events/schema";
import { accept } from "../domain/refusal";
import { putEvents, removeEventRow } from "../storage/events";

/** Stores a new event, or with an `id` changes that whole series. */
export async function keepEvent({ database }, form, id) {
  const choices = accept(eventFormSchema, form);
  await database.write((tx) => putEvents(tx, [{ ...choices, id: id ?? tx.newId() }]));
}

export const eraseEvent = ({ database }, id) => database.write((tx) => removeEventRow(tx, id));
