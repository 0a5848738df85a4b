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

/** Returns every comparison that has enough days. It yields after each small piece of work. */
export function* compareAll({ moodDays, tags, locations, histories }, calendar) {
  const { ratings } = moodDays;
  const overall = overallMood(ratings);
  const comparisons = [];

  function add(question, subject, mood, base, test) {
    const gap = gapOf(mood, base);
    // One that no card could show is spared the test, though it still counts as a comparison.
    const canShow = question === "sameDay" ? gap !== 0 : gap > 0;
    const evidence = canShow ? test() : NO_EVIDENCE;
    comparisons.push({ question, subject, mood, base, gap, lift: liftOf(mood, base), ...evidence });
  }

  const weekdayTest = createTest(ratings, { keepsWeekdays: true });
  for (const subject of weekdaySubjects(ratings, calendar)) {
    yield;
    const mood = moodOn(ratings, subject.days);
    if (mood.days > 0) add("weekday", subject, mood, overall, () => weekdayTest(subject.days));
  }

  const test = createTest(ratings);

  /** With `decided` days, the base is the rest of those, and no other day plays a part. */
  function* compare(subject, decided) {
    const questions = {
      sameDay: { days: subject.days, among: decided },
      // Something that comes in runs must not get credit for tomorrow by being there tomorrow too.
      nextDay: {
        days: subject.days.map(dayAfter),
        among: decided?.map(dayAfter),
        rival: subject.days,
      },
    };
    for (const [question, { days, among, rival }] of Object.entries(questions)) {
      yield;
      const mood = moodOn(ratings, days);
      const base = among ? restOf(moodOn(ratings, among), mood) : overall;
      if (Math.min(mood.days, base.days) >= (among ? LINK_DAYS_NEEDED : USES_NEEDED))
        add(question, subject, mood, base, () => test(days, { among, rival }));
    }
  }

  for (const tag of tags) yield* compare(tagSubject(tag, moodDays));
  for (const location of locations) yield* compare(placeSubject(location, moodDays));
  // As in the mood link, a habit is set against the days it was let go.
  for (const history of histories)
    yield* compare(habitSubject(history, ALL_TIME), habitDaysOf(history, ALL_TIME, isDecided));
  return comparisons;
}

const dayAfter = (day) => day + 1;

const restOf = (whole, part) => moodFrom(whole.sum - part.sum, whole.days - part.days);

const isDecided = (state) => isCompleted(state) || isLetGo(state);
