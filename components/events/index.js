export { DayEvents } from "./DayEvents";
export { EventLines } from "./EventLines";
