// Another app's mood is `{ name, rating }`. Its rating is null while its level is not known.
import { totalOf } from "../../lists";
import { eachRecord } from "../../progress";
import { remembering } from "../../remembering";
import { counted, firstFew, shortened, tidyName } from "../../text";
import { asKeyword } from "./loose";

/** What the steps of a scale become, worst first. */
export const FIVE_STEPS = [2, 4, 6, 8, 10];
export const SEVEN_STEPS = [1, 2, 4, 6, 7, 9, 10];

/** Gathers the moods that a file uses, each once, with a `key` and a `count`. */
export function createMoodTally() {
  const moods = new Map();
  const keywordOf = remembering(asKeyword);
  return {
    keyOf({ name, rating }) {
      const key = `${rating} ${keywordOf(name)}`;
      if (!moods.has(key)) {
        moods.set(key, { key, name: tidyName(name), rating, isKnown: rating !== null, count: 0 });
      }
      moods.get(key).count++;
      return moods.get(key).key;
    },
    /** The best first, then the most used. */
    list: () => [...moods.values()].sort((a, b) => b.rating - a.rating || b.count - a.count),
  };
}

/** Gives each entry the mean of its day's rated moods, rounded half up. */
export async function ratedBy({ moods, keysByDate }, entries, report) {
  const ratingOf = new Map(moods.map(({ key, rating }) => [key, rating]));
  const rated = [];
  await eachRecord(entries, "Rating the days", report, (entry) => {
    const ratings = keysByDate.get(entry.date).flatMap((key) => ratingOf.get(key) ?? []);
    const rating = ratings.length > 0 ? Math.round(totalOf(ratings) / ratings.length) : null;
    rated.push(rating === entry.rating ? entry : { ...entry, rating });
  });
  return rated;
}

export const withMoodRating = (scale, key, rating) => ({
  ...scale,
  moods: scale.moods.map((mood) => (mood.key === key ? { ...mood, rating } : mood)),
});

/** What the summary says of the moods that were given no rating: one remark, or none. */
export function remarksOnUnrated({ moods }) {
  const names = moods.filter(({ rating }) => !rating).map(({ name }) => `“${shortened(name)}”`);
  if (names.length === 0) return [];
  const title = `${counted(names.length, "mood")} left unrated`;
  const text = `No rating came from ${firstFew(names)}. To fill in unrated days, import the file again and choose one.`;
  return [{ title, text }];
}
