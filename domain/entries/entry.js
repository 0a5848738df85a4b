import { isDate } from "../days";
import { Refusal } from "../refusal";

/** What a day reads as before anything is stored for it. Only this one has no id. */
export const blankEntry = (date) => ({
  id: null,
  date,
  rating: null,
  noteHtml: "",
  noteText: "",
  promptId: null,
  tagIds: [],
  locationId: null,
  bookmarked: false,
  status: "draft",
  photoCount: 0,
});

/** Any one of these is enough to save. Check-ins belong to the habits, and do not count. */
export const hasContent = (entry) =>
  entry.rating !== null ||
  entry.noteText !== "" ||
  entry.photoCount > 0 ||
  entry.tagIds.length > 0 ||
  entry.locationId !== null;

export function requireDate(date) {
  if (!isDate(date)) throw new Refusal("That is not a valid date.");
}

/** Ratings and check-ins are for days that have begun. */
export function requireBegun(date, today) {
  if (date > today) throw new Refusal("That day has not come yet.");
}
