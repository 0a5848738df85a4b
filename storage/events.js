import { upsertRows } from "./sql";

const EVENTS = {
  table: "events",
  key: ["id"],
  columns: [
    "id",
    "title",
    "category",
    "startDate",
    "endDate",
    "allDay",
    "time",
    "recurrence",
    "recurrenceEnd",
    "note",
  ],
};

/** Every event as it is stored: a series is one record. */
export const eventsQuery = { key: "events", tables: ["events"], read: readEvents };

export async function readEvents(db) {
  const rows = await db.all(`SELECT ${EVENTS.columns} FROM events ORDER BY startDate, id`);
  return rows.map((row) => ({ ...row, allDay: Boolean(row.allDay) }));
}

export async function putEvents(tx, events) {
  await upsertRows(tx, EVENTS, events);
  tx.touch("events");
}

export async function deleteEvent(tx, id) {
  await tx.run("DELETE FROM events WHERE id = ?", [id]);
  tx.touch("events");
}
