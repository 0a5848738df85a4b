// A comparison sets the `mood` on a subject's days, or on the days after them, against a `base`.
// Its `question` is "weekday", "sameDay" or "nextDay".
import { LINK_DAYS_NEEDED } from "../habits/moodLink";
import { isCompleted, isLetGo } from "../habits/states";
import { ALL_TIME } from "../periods";
import { gapOf, liftOf, moodFrom, moodOn, overallMood } from "../stats/mood";
import {
  habitDaysOf,
  habitSubject,
  placeSubject,
  tagSubject,
  weekdaySubjects,
} from "../stats/subjects";
import { NO_EVIDENCE, createTest } from "./evidence";

const USES_NEEDED = 3;
const DAYS_ASKED_ABOUT = { sameDay: (days) => days, nextDay: (days) => days.map((day) => day + 1) };

/** Returns every comparison that has enough days. It yields after each small piece of work. */
export function* compareAll({ moodDays, tags, locations, histories }, calendar) {
  const { ratings } = moodDays;
  const ratedDays = [...ratings.keys()];
  const overall = overallMood(ratings);
  const comparisons = [];

  function compare(question, subject, { days, mood, base, test }) {
    const gap = gapOf(mood, base);
    // Something that comes in runs must not get credit for tomorrow by being there tomorrow too.
    const rival = question === "nextDay" ? subject.days : null;
    // One that no card could show is spared the test, though it still counts as a comparison.
    const canShow = question === "sameDay" ? gap !== 0 : gap > 0;
    const evidence = canShow ? test(days, rival) : NO_EVIDENCE;
    comparisons.push({ question, subject, mood, base, gap, lift: liftOf(mood, base), ...evidence });
  }

  const weekdayTest = createTest(ratedDays, ratings, { keepsWeekdays: true });
  for (const subject of weekdaySubjects(moodDays, calendar)) {
    yield;
    const { days } = subject;
    const mood = moodOn(ratings, days);
    if (mood.days > 0)
      compare("weekday", subject, { days, mood, base: overall, test: weekdayTest });
  }

  const test = createTest(ratedDays, ratings);
  const labels = [
    ...tags.map((tag) => tagSubject(tag, moodDays)),
    ...locations.map((location) => placeSubject(location, moodDays)),
  ];

  for (const [question, asked] of Object.entries(DAYS_ASKED_ABOUT)) {
    for (const subject of labels) {
      yield;
      const days = asked(subject.days);
      const mood = moodOn(ratings, days);
      if (mood.days >= USES_NEEDED) compare(question, subject, { days, mood, base: overall, test });
    }

    // As in the mood link, a habit's base is the days it was let go, and days off play no part.
    for (const history of histories) {
      yield;
      const subject = habitSubject(history, ALL_TIME);
      const days = asked(subject.days);
      const decided = asked(habitDaysOf(history, ALL_TIME, isDecided));
      const [mood, both] = [moodOn(ratings, days), moodOn(ratings, decided)];
      const base = moodFrom(both.sum - mood.sum, both.days - mood.days);
      if (Math.min(mood.days, base.days) < LINK_DAYS_NEEDED) continue;
      yield;
      const rated = decided.filter((day) => ratings.has(day));
      const ownTest = (...series) => createTest(rated, ratings)(...series);
      compare(question, subject, { days, mood, base, test: ownTest });
    }
  }
  return comparisons;
}

const isDecided = (state) => isCompleted(state) || isLetGo(state);
