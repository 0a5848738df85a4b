// Sums over a series: a Float64Array with a value for each rated day, in order.
const MOST_CARRY_OVER = 0.95;
// At 0 only yesterday counts. At 0.75 the last week or so does, as in a good or a bad spell.
const MEMORIES = [0, 0.5, 0.75];

/** A sum of squares below this is rounding error: the series does not vary. */
export const FLAT = 1e-9;

export function dot(a, b) {
  let sum = 0;
  for (let i = a.length - 1; i >= 0; i--) sum += a[i] * b[i];
  return sum;
}

/**
 * How mood lasts: the `memory` that best foretells the next day, and the `share` of what it
 * remembers that carries over. A short series understates a share r by (1 + 3r) / n.
 */
export function carryOverOf(series) {
  const fits = MEMORIES.map((memory) => {
    const past = pastOf(series, memory);
    const link = dot(series, past);
    const seen = link / Math.max(FLAT, dot(past, past));
    const share = Math.min(MOST_CARRY_OVER, Math.max(0, seen + (1 + 3 * seen) / series.length));
    return { memory, share, explained: Math.max(0, seen) * link };
  });
  return fits.reduce((best, fit) => (fit.explained > best.explained ? fit : best));
}

export function withoutCarryOver(series, { memory, share }) {
  const rest = pastOf(series, memory);
  for (let i = series.length - 1; i >= 0; i--) rest[i] = series[i] - share * rest[i];
  // The first day has none before it, and is scaled so as not to outweigh the others.
  rest[0] *= Math.sqrt(1 - share ** 2);
  return rest;
}

/** For each day, a fading average of those before it. */
function pastOf(series, memory) {
  const { length } = series;
  const past = new Float64Array(length);
  for (let i = 1; i < length; i++) past[i] = memory * past[i - 1] + (1 - memory) * series[i - 1];
  return past;
}

/** What is left of a series once all that `other` can explain is taken out. */
export function without(series, other) {
  const { length } = series;
  const spread = dot(other, other);
  const slope = spread < FLAT ? 0 : dot(series, other) / spread;
  const rest = new Float64Array(length);
  for (let i = 0; i < length; i++) rest[i] = series[i] - slope * other[i];
  return rest;
}
