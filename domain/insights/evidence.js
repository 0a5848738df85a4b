// How surely something goes with mood. docs/figures.md gives the method and its measured rates.
import studentCdf from "@stdlib/stats-base-dists-t-cdf";
import { weekdayOf } from "../days";

const DAYS_IN_STRETCH = 180;
const MOST_CARRY_OVER = 0.95;
// A sum of squares below this is rounding error: the series does not vary.
const FLAT = 1e-9;

export const NO_EVIDENCE = { score: 0, chance: 1 };

/**
 * Readies some rated `days`, in order, for testing. The result takes the days that have something,
 * and optionally those of a `rival` explanation to allow for. It gives a t `score`, above zero for
 * better mood, and the `chance` of one as far from zero if there were no link.
 */
export function createTest(days, ratings, { keepsWeekdays = false } = {}) {
  const groups = groupsOf(days, keepsWeekdays);
  const positions = new Map(days.map((day, index) => [day, index]));
  const centredMood = centred(
    days.map((day) => ratings.get(day)),
    groups,
  );
  const carryOver = carryOverOf(centredMood);
  const mood = withoutCarryOver(centredMood, carryOver);
  const freedom = days.length - groups.sizes.filter(Boolean).length - 2;

  function seriesOf(daysWith) {
    const series = new Float64Array(days.length);
    for (const day of daysWith) if (positions.has(day)) series[positions.get(day)] = 1;
    return withoutCarryOver(centred(series, groups), carryOver);
  }

  return (daysWith, rival) => {
    if (!rival) return slopeTest(seriesOf(daysWith), mood, freedom);
    const other = seriesOf(rival);
    return slopeTest(without(seriesOf(daysWith), other), without(mood, other), freedom - 1);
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

function centred(series, { ofDay, sizes }) {
  const { length } = series;
  const sums = new Float64Array(sizes.length);
  const rest = new Float64Array(length);
  for (let i = 0; i < length; i++) sums[ofDay[i]] += series[i];
  for (let i = 0; i < length; i++) rest[i] = series[i] - sums[ofDay[i]] / sizes[ofDay[i]];
  return rest;
}

/** How much of a day's mood lasts into the next. A short series understates it by (1 + 3r) / n. */
function carryOverOf(series) {
  const spread = dot(series, series);
  if (spread < FLAT) return 0;
  const seen = dot(series.subarray(1), series) / spread;
  return Math.min(MOST_CARRY_OVER, Math.max(0, seen + (1 + 3 * seen) / series.length));
}

function withoutCarryOver(series, carryOver) {
  const { length } = series;
  const rest = new Float64Array(length);
  // The first day has none before it, and is scaled to weigh the same as the others.
  rest[0] = series[0] * Math.sqrt(1 - carryOver ** 2);
  for (let i = 1; i < length; i++) rest[i] = series[i] - carryOver * series[i - 1];
  return rest;
}

/** What is left of a series once all that `other` can explain is taken out. */
function without(series, other) {
  const { length } = series;
  const spread = dot(other, other);
  const slope = spread < FLAT ? 0 : dot(series, other) / spread;
  const rest = new Float64Array(length);
  for (let i = 0; i < length; i++) rest[i] = series[i] - slope * other[i];
  return rest;
}

function slopeTest(series, mood, freedom) {
  const spread = dot(series, series);
  if (freedom < 1 || spread < FLAT || dot(mood, mood) < FLAT) return NO_EVIDENCE;
  const errors = without(mood, series);
  // The larger of two variances, so that one or two awful days cannot make a rare tag a pattern.
  const pooled = (spread * dot(errors, errors)) / freedom;
  let dayByDay = 0;
  for (let i = errors.length - 1; i >= 0; i--) {
    const part = series[i] * errors[i];
    dayByDay += part * part;
  }
  const score = dot(series, mood) / Math.sqrt(Math.max(pooled, dayByDay, FLAT));
  return { score, chance: 2 * studentCdf(-Math.abs(score), freedom) };
}

function dot(a, b) {
  let sum = 0;
  for (let i = a.length - 1; i >= 0; i--) sum += a[i] * b[i];
  return sum;
}
