// What is shown before and after a restore.
import { ratingCountsOf } from "../stats/mood";
import { counted, firstFew } from "../text";
import { dateOf } from "./keys";

const MOST_REASONS = 8;

/** What each list is counted in, the weightiest first. */
export const RECORD_NOUNS = {
  entries: "day",
  photos: "photo",
  habits: "habit",
  checkIns: "check-in",
  events: "event",
  tags: "tag",
  locations: "place",
};

/** What a file holds. `ratingCounts[0]` is the number of days rated 1. */
export function contentsOf(records) {
  const dates = [...new Set([...records.entries, ...records.checkIns].map(dateOf))].sort();
  return {
    counts: Object.fromEntries(
      Object.keys(RECORD_NOUNS).map((list) => [list, records[list].length]),
    ),
    firstDate: dates[0],
    lastDate: dates.at(-1),
    ratingCounts: ratingCountsOf(records.entries.flatMap(({ rating }) => rating ?? [])),
  };
}

/** What a merge does to the phone. A photo counts as added when its picture is. */
export function outcomeOf({ changes, added, clashes }, leftOut) {
  const photosWithoutPicture = changes.photos.filter(({ missing }) => missing).length;
  return {
    added: { ...added, photos: changes.photos.length - photosWithoutPicture },
    filledDays: changes.entries.length - added.entries,
    clashes,
    photosWithoutPicture,
    leftOut,
    hasChanges: Object.values(changes).some((list) => list.length > 0),
  };
}

/** What is left out, with a line for each reason. */
export function reasonsText(leftOut) {
  const reasons = [...new Set(leftOut.map(({ why }) => why))];
  const lines = reasons.slice(0, MOST_REASONS).map((reason) => {
    const things = leftOut.filter(({ why }) => why === reason).map(({ what }) => what);
    return `${firstFew(things)}: ${reason}`;
  });
  const rest = reasons.length - lines.length;
  return [...lines, ...(rest > 0 ? [`And ${counted(rest, "other reason")}.`] : [])].join("\n\n");
}
