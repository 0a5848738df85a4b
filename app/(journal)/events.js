export { EventsPage as default } from "../../components/events";
