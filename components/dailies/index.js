export { ArchivedHabitsPage } from "./ArchivedHabitsPage";
export { DailiesPage } from "./DailiesPage";
export { HabitOrderPage } from "./HabitOrderPage";
