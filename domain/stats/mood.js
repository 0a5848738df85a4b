// `ratings` maps day numbers to ratings, oldest first. An unrated day is absent, never a zero.
import { averageOf } from "../figures";
import { totalOf } from "../lists";

/** A mood is an average, with the exact sum and the number of rated days that it rests on. */
export const moodFrom = (sum, days) => ({ sum, days, average: averageOf(sum, days) });

export const overallMood = (ratings) => moodFrom(totalOf(ratings), ratings.size);

/** The mood on those of the days that are rated. */
export function moodOn(ratings, days) {
  let sum = 0;
  let rated = 0;
  for (let i = 0; i < days.length; i++) {
    const rating = ratings.get(days[i]);
    if (rating === undefined) continue;
    sum += rating;
    rated++;
  }
  return moodFrom(sum, rated);
}

/** How far one mood lies above another, before any rounding. */
export const liftOf = (mood, base) =>
  (mood.sum * base.days - base.sum * mood.days) / (mood.days * base.days);

/** The same between the averages as they are shown, so that a screen adds up: 7.4 − 6.1 is 1.3. */
export const gapOf = (mood, base) => Math.round(10 * (mood.average - base.average)) / 10;

/** How many days have each rating, the count of 1s first. */
export function ratingCountsOf(ratings) {
  const counts = Array(10).fill(0);
  ratings.forEach((rating) => counts[rating - 1]++);
  return counts;
}

/** `{ day, rating }` of the highest rating, the latest if several share it; null with none. */
export function highestDayOf(ratings) {
  let highest = null;
  ratings.forEach((rating, day) => {
    if (!highest || rating >= highest.rating) highest = { day, rating };
  });
  return highest;
}
