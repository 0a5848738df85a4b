export { DayCard } from "./DayCard";
export { Timeline } from "./Timeline";
