export { NewHabitPage as default } from "../../../components/habitForm";
