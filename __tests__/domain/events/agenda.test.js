import { toDay } from "../../../domain/days";
import { agendaOf } from "../../../domain/events/agenda";
import { anEvent } from "../../../test/records";

test("past events go by how long ago they ended", () => {
  const events = [
    anEvent("Alps", "2025-02-01", { endDate: "2025-03-02" }),
    anEvent("Dentist", "2025-02-20"),
    anEvent("Choir", "2025-01-01", { recurrence: "weekly", recurrenceEnd: "2025-02-28" }),
  ];
  const { past } = agendaOf(events, toDay("2025-03-03"));
  expect(past.map(({ event }) => event.title)).toEqual(["Alps", "Choir", "Dentist"]);
});
