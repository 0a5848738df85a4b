export { DayEvents } from "./DayEvents";
export { EventLines } from "./EventLines";
export { EventsPage } from "./EventsPage";
export { OccurrenceRow } from "./OccurrenceRow";
export { EditEventPage, NewEventPage } from "./pages";
