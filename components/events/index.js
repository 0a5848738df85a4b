export { DayEvents } from "./DayEvents";
export { EventLines } from "./EventLines";
export { EventsPage } from "./EventsPage";
export { EditEventPage, NewEventPage } from "./formPages";
export { OccurrenceRow } from "./OccurrenceRow";
