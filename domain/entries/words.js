import { counted } from "../text";

/** "Its rating, note and 2 photos will be gone for good." */
export function whatErasingTakes({ rating, photoCount, tagIds, locationId, bookmarked }, hasNote) {
  const parts = [
    rating && "rating",
    hasNote && "note",
    photoCount > 0 && (photoCount === 1 ? "photo" : counted(photoCount, "photo")),
    tagIds.length > 0 && (tagIds.length === 1 ? "tag" : "tags"),
    locationId && "place",
    bookmarked && "bookmark",
  ].filter(Boolean);
  return `Its ${parts.join(", ").replace(/, (?=[^,]*$)/, " and ")} will be gone for good.`;
}

/** How much a tag or a place is used. */
export const usesText = (days) => (days === 0 ? "Not on any day" : counted(days, "day"));
