// Made-up journals whose truth is known, to measure how often the insights get it right.
import { BLANK_HABIT } from "../constants/starterHabits";
import { toDate, toDay, weekdayOf } from "../domain/days";
import { historyOf } from "../domain/habits/states";
import { daysIn } from "../domain/periods";
import { insightsOf } from "./insights";
import { createChance } from "./samples/chance";

const UNRELATED = 20;
const SPREAD = 1.5;
const WEEKEND_RISE = 0.8;
const MONDAY = 1;
const REAL = "real";

const isWeekend = (day) => weekdayOf(day) % 6 === 0;

/** Each makes `(day) => boolean`, to be asked in order, true on about that `share` of days. */
const RHYTHMS = {
  scattered: (chance, share) => () => chance.happens(share),
  weekends: (chance, share) => (day) => chance.happens(isWeekend(day) ? 0.3 + share : share / 5),
  runs(chance, share, turnover = 0.25) {
    let isOn = chance.happens(share);
    return () => (isOn = chance.happens(turnover) ? chance.happens(share) : isOn);
  },
};

/** The share of journals with no real link that get any clear pattern about a tag or habit. */
export const falseClaimRate = (options) =>
  rateOf(options, ({ kind, strength }) => strength === "clear" && kind !== "weekday");

/** The share in which one more point of mood, on a third of days, is called a clear pattern. */
export const detectionRate = ({ rhythm = "scattered", ...options }) =>
  rateOf(
    { ...options, realRhythm: rhythm },
    ({ kind, subject, strength }) =>
      strength === "clear" && subject === REAL && (kind === "tag" || kind === "habit"),
  );

function rateOf({ seed, journals, ...life }, isHit) {
  const chance = createChance(seed);
  let hits = 0;
  for (let i = 0; i < journals; i++) {
    if (insightsOf(simulatedJournal(chance, life), MONDAY).some(isHit)) hits++;
  }
  return hits / journals;
}

/**
 * `unrated` and `awful` are shares of the days, and `season` is the height of a yearly swing. With
 * `spells`, runs last for weeks, and so does half of the mood’s variance.
 */
function simulatedJournal(
  chance,
  { days: length, realRhythm, unrated = 0, awful = 0, season = 0, spells = false },
) {
  const from = toDay("2020-01-01") + chance.between(0, 365);
  const days = daysIn({ from, to: from + length - 1 });
  const subjects = Array.from({ length: UNRELATED }, (_, i) => {
    const rhythm = Object.values(RHYTHMS)[i % 3];
    const share = chance.between(5, 60) / 100;
    const on = days.filter(rhythm(chance, share, spells ? 0.1 : undefined));
    return { id: `unrelated ${i}`, isHabit: i % 2 === 0, on };
  });
  const lifted = new Set(realRhythm && days.filter(RHYTHMS[realRhythm](chance, 1 / 3)));
  if (realRhythm) subjects.push({ id: REAL, isHabit: chance.happens(0.5), on: [...lifted] });

  const ratings = new Map();
  const carryOver = spells ? 0.93 : chance.between(30, 60) / 100;
  let drift = chance.bell();
  for (const day of days) {
    drift = carryOver * drift + Math.sqrt(1 - carryOver ** 2) * chance.bell();
    const swing = spells ? (drift + chance.bell()) * Math.SQRT1_2 : drift;
    const calendar = WEEKEND_RISE * isWeekend(day) + season * Math.sin((2 * Math.PI * day) / 365);
    const mood = 5.8 + SPREAD * swing + calendar + lifted.has(day) - 5 * chance.happens(awful);
    if (!chance.happens(unrated)) ratings.set(day, Math.min(10, Math.max(1, Math.round(mood))));
  }

  const tags = subjects.filter(({ isHabit }) => !isHabit);
  const historyFor = ({ id, on }) =>
    historyOf(
      {
        habit: {
          ...BLANK_HABIT,
          id,
          name: id,
          startDate: toDate(from),
          pauses: [],
          earlierPlans: [],
        },
        log: new Map(on.map((day) => [day, 1])),
      },
      { today: toDate(from + length), weekStart: MONDAY },
    );
  return {
    moodDays: { ratings, daysByTag: new Map(tags.map(({ id, on }) => [id, on])) },
    tags: tags.map(({ id }) => ({ id, name: id })),
    locations: [],
    histories: subjects.filter(({ isHabit }) => isHabit).map(historyFor),
  };
}
