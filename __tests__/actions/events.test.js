import { eraseEvent, keepEvent } from "../../actions/events";
import { blankEvent } from "../../domain/events/choices";
import { eventSchema } from "../../domain/events/schema";
import { eventsQuery } from "../../storage/events";
import { openTestJournal, stored } from "../../test/journal";
import { anEvent } from "../../test/records";

const form = (fields) => ({ ...blankEvent("2025-03-03"), title: "Dentist", ...fields });

test("an event is stored, changed in place and deleted", async () => {
  const other = anEvent("Porto", "2025-05-01");
  const journal = await openTestJournal({ records: { events: [other] } });
  await keepEvent(journal, form({ title: "🦷".repeat(80) }));
  const [{ id }] = await stored(journal, eventsQuery);

  const changed = form({ allDay: false, time: "09:30", recurrence: "weekly" });
  await keepEvent(journal, changed, id);
  expect(await stored(journal, eventsQuery)).toEqual([{ ...changed, id }, other]);

  await eraseEvent(journal, id);
  expect(await stored(journal, eventsQuery)).toEqual([other]);
});

test.each([
  ["Give the event a title", { title: "  " }],
  ["80 characters or fewer", { title: "a".repeat(81) }],
  ["cannot end before it starts", { endDate: "2025-03-02" }],
  ["repeats cannot end before", { recurrence: "daily", recurrenceEnd: "2025-03-02" }],
  ["Choose a time", { allDay: false }],
  ["still be going when it repeats", { recurrence: "weekly", endDate: "2025-12-31" }],
  ["10,000 characters or fewer", { note: "a".repeat(10_001) }],
])("a refusal says “%s”, and nothing is stored", async (message, fields) => {
  const journal = await openTestJournal();
  await expect(keepEvent(journal, form(fields))).rejects.toThrow(message);
  expect(await stored(journal, eventsQuery)).toEqual([]);
});

test.each([
  ["monthly", "2025-01-31", "2025-02-02"],
  ["monthly", "2025-01-01", "2025-01-31"],
  ["yearly", "2024-02-29", null],
  ["weekly", "2025-03-07", "2025-03-14"],
  ["daily", "2025-03-03", "2025-03-04"],
])("the form takes a %s event from %s to %s", async (recurrence, startDate, endDate) => {
  const journal = await openTestJournal();
  await keepEvent(journal, form({ recurrence, startDate, endDate }));
  expect(await stored(journal, eventsQuery)).toMatchObject([{ recurrence, startDate, endDate }]);
});

test("a file's event may run into its own repeat, but not without bound or backwards", () => {
  const isRead = (endDate, start = "2025-03-03") =>
    eventSchema.safeParse(anEvent("Any", start, { recurrence: "daily", endDate })).success;
  expect(isRead("2025-04-03")).toBe(true);
  expect(isRead("2125-03-03")).toBe(false);
  expect(isRead("2025-03-02")).toBe(false);
  expect(isRead(null, 20250303)).toBe(false);
});
