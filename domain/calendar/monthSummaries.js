import { occurrencesIn } from "../events/occurrences";
import { tallyOf } from "../habits/tally";
import { totalOf } from "../lists";
import { daysIn, isWithin, periodsIn } from "../periods";
import { moodOn } from "../stats/mood";

/** What each month of the range holds. An occurrence counts in the month in which it starts. */
export function monthSummariesOf(range, { ratings, photoCounts, events, histories }) {
  const occurrences = occurrencesIn(events, range);
  return periodsIn("month", range).map((month) => {
    const days = daysIn(month);
    const mood = moodOn(ratings, days);
    return {
      month,
      ratings,
      ratedDays: mood.days,
      average: mood.average,
      photos: totalOf(days.map((day) => photoCounts.get(day) ?? 0)),
      events: occurrences.filter(({ from }) => isWithin(month, from)).length,
      consistency: tallyOf(histories, month).consistency,
    };
  });
}
