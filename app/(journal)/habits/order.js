export { HabitOrderPage as default } from "../../../components/dailies";
