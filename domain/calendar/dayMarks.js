// What a calendar marks on a day, in words.
import { spokenRating } from "../../constants/moods";
import { counted } from "../text";

/** "2 of 3 Dailies", or null on a day with none. */
export const dailiesText = ({ completed, total }) =>
  total > 0 ? `${completed} of ${total} Dailies` : null;

/** "7 of 10, Good, 2 photos, 1 event: Dentist, 2 of 3 Dailies done". */
export function spokenMarks({ rating, photoCount, occurrences, dailies }) {
  const titles = occurrences.map(({ event }) => event.title).join(", ");
  return [
    spokenRating(rating),
    photoCount > 0 && counted(photoCount, "photo"),
    occurrences.length > 0 && `${counted(occurrences.length, "event")}: ${titles}`,
    dailies.total > 0 && `${dailiesText(dailies)} done`,
  ]
    .filter(Boolean)
    .join(", ");
}
