export { DayCard } from "./DayCard";
