// The statistics' input and the insights, from plain records and with no database.
import { createDateFormats } from "../domain/dateFormats";
import { toDay } from "../domain/days";
import { findInsights } from "../domain/insights/find";
import { addUnder } from "../domain/lists";

const formats = createDateFormats({ languageTag: "en-GB" });

/** What `moodDaysQuery` reads, for entries in the order of their dates. */
export function moodDaysOf(entries) {
  const [ratings, daysByTag, daysByPlace] = [new Map(), new Map(), new Map()];
  for (const { date, rating, tagIds, locationId } of entries) {
    const day = toDay(date);
    if (rating !== null) ratings.set(day, rating);
    if (locationId) addUnder(daysByPlace, locationId, day);
    tagIds.forEach((id) => addUnder(daysByTag, id, day));
  }
  return { ratings, daysByTag, daysByPlace };
}

/** Runs `findInsights` to its end in one go. */
export function insightsOf(journal, weekStart) {
  const steps = findInsights(journal, { formats, weekStart });
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
}
