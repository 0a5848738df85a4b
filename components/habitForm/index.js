export { EditHabitPage, NewHabitPage } from "./pages";
