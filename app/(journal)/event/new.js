export { NewEventPage as default } from "../../../components/events";
