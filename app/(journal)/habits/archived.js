export { ArchivedHabitsPage as default } from "../../../components/dailies";
