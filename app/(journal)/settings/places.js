export { PlacesPage as default } from "../../../components/places";
