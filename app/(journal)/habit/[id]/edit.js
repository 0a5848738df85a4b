export { EditHabitPage as default } from "../../../../components/habitForm";
