export { PlaceCard } from "./PlaceCard";
export { PlaceField } from "./PlaceField";
export { PlacePage } from "./PlacePage";
export { PlacesPage } from "./PlacesPage";
