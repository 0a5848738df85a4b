import { ascending } from "../lists";
import { foldForSearch } from "../text";
import { liftOf, moodOn } from "./mood";

const byDays = (a, b) => b.mood.days - a.mood.days;
const byMood = (a, b) => liftOf(b.mood, a.mood);

const ORDERS = {
  given: () => 0,
  highest: (a, b) => byMood(a, b) || byDays(a, b),
  lowest: (a, b) => byMood(b, a) || byDays(a, b),
  days: (a, b) => byDays(a, b) || byMood(a, b),
  name: (a, b) => ascending(a.sortName, b.sortName),
};

/** `{ subject, mood }` for each subject that has a rated day. `order` is a key of ORDERS. */
export const breakdownOf = (subjects, ratings, order) =>
  subjects
    .map((subject) => ({
      subject,
      mood: moodOn(ratings, subject.days),
      sortName: order === "name" && foldForSearch(subject.name),
    }))
    .filter(({ mood }) => mood.days > 0)
    .sort(ORDERS[order]);
