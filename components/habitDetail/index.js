export { HabitPage } from "./HabitPage";
