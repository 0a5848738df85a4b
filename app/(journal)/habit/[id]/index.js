export { HabitPage as default } from "../../../../components/habitDetail";
