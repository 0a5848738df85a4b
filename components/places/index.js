export { PlaceCard } from "./PlaceCard";
export { PlaceField } from "./PlaceField";
