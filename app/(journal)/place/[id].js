export { PlacePage as default } from "../../../components/places";
