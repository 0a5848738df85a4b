export { DayCard } from "./DayCard";
export { PhotoRow } from "./PhotoRow";
export { Timeline } from "./Timeline";
