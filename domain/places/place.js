import { foldCase, foundByName, tidyName } from "../text";

const NEAR_METRES = 150;
const EARTH_RADIUS_METRES = 6_371_000;

/** "38.7223° N, 9.1393° W". */
export const coordinatesText = ({ lat, lng }) =>
  `${degreesText(lat, "N", "S")}, ${degreesText(lng, "E", "W")}`;

const degreesText = (degrees, positive, negative) =>
  `${Math.abs(degrees).toFixed(4)}° ${degrees < 0 ? negative : positive}`;

/** A place with no name goes by its coordinates. */
export const placeName = (place) => place.name || coordinatesText(place);

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

function metresBetween(a, b) {
  const haversine = (degrees) => Math.sin(toRadians(degrees) / 2) ** 2;
  const narrowing = Math.cos(toRadians(a.lat)) * Math.cos(toRadians(b.lat));
  const arc = haversine(b.lat - a.lat) + narrowing * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.sqrt(arc));
}

/** The saved places within 150 m of a fix, nearest first, each with its `metres`. */
export const placesNear = (fix, places) =>
  places
    .filter(({ manual }) => !manual)
    .map((place) => ({ ...place, metres: metresBetween(fix, place) }))
    .filter(({ metres }) => metres <= NEAR_METRES)
    .sort((a, b) => a.metres - b.metres);

/** Another place that is the same one: of that name, and not known to lie somewhere else. */
export function twinOf(place, places) {
  const name = foldCase(tidyName(place.name));
  const namesakes = places.filter(
    (other) => other.id !== place.id && foldCase(other.name) === name,
  );
  if (place.manual) return namesakes[0];
  return placesNear(place, namesakes)[0] ?? namesakes.find(({ manual }) => manual);
}

/** A saved place once its twin has joined it. A typed one gains the twin's coordinates. */
export const joinedPlace = (saved, { lat, lng, manual }) =>
  saved.manual ? { ...saved, lat, lng, manual } : saved;

/** A place at a fix, or with no fix a typed one. */
export const placeAt = (fix, name) => ({ name, lat: 0, lng: 0, ...fix, manual: !fix });

export const placesMatching = (places, text) => foundByName(places, text, placeName);
