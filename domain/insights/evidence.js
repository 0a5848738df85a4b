// How surely something goes with mood. docs/figures.md gives the method and its measured rates.
import studentCdf from "@stdlib/stats-base-dists-t-cdf";
import { weekdayOf } from "../days";
import { FLAT, carryOverOf, dot, without, withoutCarryOver } from "./series";

const DAYS_IN_STRETCH = 180;
// A clear pattern scores about 3 or more, and a glance is seldom out by a whole point.
const WORTH_TESTING = 2;

export const NO_EVIDENCE = { score: 0, chance: 1 };

/**
 * Readies the ratings for testing. The result takes the `days` that have something, and optionally
 * the days to compare them `among` and those of a `rival` explanation to allow for. It gives a t
 * `score`, above zero for better mood, and the `chance` of one as far from zero with no link.
 */
export function createTest(ratings, { keepsWeekdays = false } = {}) {
  const ratedDays = [...ratings.keys()];
  const [first] = ratedDays;
  const positions = new Int32Array(ratedDays.at(-1) - first + 1).fill(-1);
  ratedDays.forEach((day, index) => (positions[day - first] = index));
  const groups = groupsOf(ratedDays, keepsWeekdays);
  const everyDay = new Uint8Array(ratings.size).fill(1);
  const centredMood = centred([...ratings.values()], { has: everyDay, ...groups }, groups);
  const carryOver = carryOverOf(centredMood);
  const mood = withoutCarryOver(centredMood, carryOver);
  const freedom = ratings.size - groups.sizes.filter(Boolean).length - 2;
  const variance = dot(mood, mood) / freedom;

  /** Which rated days it `has`, and for each group their number and the sum of their mood. */
  function selectionOf(days) {
    const has = new Uint8Array(mood.length);
    const sizes = new Int32Array(groups.sizes.length);
    const moods = new Float64Array(groups.sizes.length);
    const { ofDay } = groups;
    for (let i = days.length - 1; i >= 0; i--) {
      const position = positions[days[i] - first] ?? -1;
      if (position < 0) continue;
      const group = ofDay[position];
      has[position] = 1;
      sizes[group]++;
      moods[group] += mood[position];
    }
    return { has, sizes, moods };
  }

  const all = selectionOf(ratedDays);
  const seriesOf = (part, whole) => withoutCarryOver(centred(part.has, whole, groups), carryOver);

  return (days, { among, rival } = {}) => {
    const part = selectionOf(days);
    const whole = among ? selectionOf(among) : all;
    const other = rival && selectionOf(rival);
    const score = glanceAt(part, whole, variance);
    // A rival that matters can hide a link from the glance.
    const rivalScore = other ? glanceAt(other, all, variance) : 0;
    if (Math.max(Math.abs(score), Math.abs(rivalScore)) < WORTH_TESTING)
      return { score, chance: 1 };

    const series = seriesOf(part, whole);
    if (!other) return slopeTest(series, mood, freedom);
    const rivalSeries = seriesOf(other, all);
    return slopeTest(without(series, rivalSeries), without(mood, rivalSeries), freedom - 1);
  };
}

/** A day is compared with its own weekday in its own half year, since lives change slowly too. */
function groupsOf(days, keepsWeekdays) {
  const stretches = Math.max(1, Math.round(days.length / DAYS_IN_STRETCH));
  const sizes = Array(7 * stretches).fill(0);
  const ofDay = days.map((day, index) => {
    const stretch = Math.floor((index * stretches) / days.length);
    const group = 7 * stretch + (keepsWeekdays ? 0 : weekdayOf(day));
    sizes[group]++;
    return group;
  });
  return { ofDay, sizes };
}

/** On the days that the whole has, each value less the mean of its group. Zero on the others. */
function centred(values, { has, sizes }, { ofDay }) {
  const { length } = values;
  const sums = new Float64Array(sizes.length);
  const rest = new Float64Array(length);
  for (let i = 0; i < length; i++) sums[ofDay[i]] += values[i];
  const means = sums.map((sum, group) => sum / sizes[group]);
  for (let i = 0; i < length; i++) if (has[i]) rest[i] = values[i] - means[ofDay[i]];
  return rest;
}

/** A rough score from the groups’ sums alone. It spares most tags a walk over every day. */
function glanceAt(part, whole, variance) {
  let link = 0;
  let spread = 0;
  for (let group = 0; group < part.sizes.length; group++) {
    if (part.sizes[group] === 0) continue;
    const share = part.sizes[group] / whole.sizes[group];
    link += part.moods[group] - share * whole.moods[group];
    spread += part.sizes[group] * (1 - share);
  }
  return spread * variance < FLAT ? 0 : link / Math.sqrt(spread * variance);
}

function slopeTest(series, mood, freedom) {
  const spread = dot(series, series);
  if (spread < FLAT) return NO_EVIDENCE;
  const link = dot(series, mood);
  const slope = link / spread;
  let errors = 0;
  let dayByDay = 0;
  for (let i = series.length - 1; i >= 0; i--) {
    const value = series[i];
    const error = mood[i] - slope * value;
    errors += error * error;
    dayByDay += value * value * error * error;
  }
  // The larger of two variances, so that one or two awful days cannot make a rare tag a pattern.
  const score = link / Math.sqrt(Math.max((spread * errors) / freedom, dayByDay, FLAT));
  return { score, chance: 2 * studentCdf(-Math.abs(score), freedom) };
}
