import { occurrencesIn } from "./events/occurrences";
import { averageOf } from "./figures";
import { tallyOf } from "./habits/tally";
import { daysIn, isWithin, periodsIn } from "./periods";

/** What each month of the range holds. An occurrence counts in the month in which it starts. */
export function monthSummariesOf(range, { ratings, photoCounts, events, histories }) {
  const occurrences = occurrencesIn(events, range);
  return periodsIn("month", range).map((month) => {
    const days = daysIn(month);
    const sumOf = (byDay) => days.reduce((sum, day) => sum + (byDay.get(day) ?? 0), 0);
    const ratedDays = days.filter((day) => ratings.has(day)).length;
    return {
      month,
      ratings,
      ratedDays,
      average: averageOf(sumOf(ratings), ratedDays),
      photos: sumOf(photoCounts),
      events: occurrences.filter(({ from }) => isWithin(month, from)).length,
      consistency: tallyOf(histories, month).consistency,
    };
  });
}
