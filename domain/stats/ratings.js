// `ratings` is a map from day number to rating, which holds the rated days in order.
import { daysIn, isWithin } from "../periods";

/** With one day's rating set, or taken out if undefined. It is the same map if nothing changes. */
export function withRating(ratings, day, rating) {
  if (ratings.get(day) === rating) return ratings;
  const others = [...ratings].filter(([other]) => other !== day);
  return new Map(rating ? [...others, [day, rating]].sort(([a], [b]) => a - b) : others);
}

/** Walks the range or the ratings, whichever is shorter, so a month costs the same in any journal. */
export function ratingsIn(ratings, range) {
  const days = range.to - range.from < ratings.size ? daysIn(range) : [...ratings.keys()];
  const found = new Map();
  for (const day of days) {
    if (ratings.has(day) && isWithin(range, day)) found.set(day, ratings.get(day));
  }
  return found;
}
