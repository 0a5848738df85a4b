export { DayPage as default } from "../../../components/day";
