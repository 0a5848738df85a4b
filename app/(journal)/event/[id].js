export { EditEventPage as default } from "../../../components/events";
