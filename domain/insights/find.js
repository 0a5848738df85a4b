import { INSIGHT_DAYS_NEEDED } from "../stats/thresholds";
import { compareAll } from "./comparisons";
import { wordsFor } from "./words";

// The chance of any false claim, 2.5% in all. A question's part is shared among its comparisons.
const ERROR_BUDGET = { sameDay: 0.018, nextDay: 0.004, weekday: 0.003 };
const DAYS_FOR_CLEAR = 5;

const byLift = (a, b) => b.lift - a.lift || b.mood.days - a.mood.days;
const isBetterDay = (kind) => (one) =>
  one.question !== "nextDay" && one.subject.kind === kind && one.gap > 0;

// Each kind shows its first comparison, clear or not, and any other that is clear.
const KINDS = [
  { kind: "habit", takes: isBetterDay("habit"), order: byLift },
  { kind: "tag", takes: isBetterDay("tag"), order: byLift },
  { kind: "weekday", takes: isBetterDay("weekday"), order: byLift, firstOnly: true },
  { kind: "place", takes: isBetterDay("place"), order: byLift },
  {
    kind: "lower",
    takes: ({ question, gap, score }) => question === "sameDay" && gap < 0 && score < 0,
    order: (a, b) => a.score - b.score,
  },
  {
    kind: "nextDay",
    takes: ({ question, gap, score }) => question === "nextDay" && gap > 0 && score > 0,
    order: (a, b) => b.score - a.score,
  },
];

/**
 * Returns the insights of a whole `{ moodDays, tags, locations, histories }`, clear ones first. It
 * yields often, so that the work can be spread between frames.
 */
export function* findInsights(journal, calendar) {
  if (journal.moodDays.ratings.size < INSIGHT_DAYS_NEEDED) return [];
  const comparisons = judged(yield* compareAll(journal, calendar));
  return KINDS.flatMap(({ kind, takes, order, firstOnly }) =>
    comparisons
      .filter(takes)
      .sort(order)
      .filter(({ isClear }, index) => index === 0 || (isClear && !firstOnly))
      .map((comparison, rank) => ({ ...comparison, kind, rank })),
  )
    .sort((a, b) => b.isClear - a.isClear || a.rank - b.rank)
    .map(asInsight);
}

function judged(comparisons) {
  const asked = { sameDay: 0, nextDay: 0, weekday: 0 };
  comparisons.forEach(({ question }) => asked[question]++);
  return comparisons.map((comparison) => {
    const { question, mood, lift, score, chance } = comparison;
    const isUnlikely = chance < ERROR_BUDGET[question] / asked[question];
    // The test must point the same way as the averages that the card shows.
    const isClear = isUnlikely && score * lift > 0 && mood.days >= DAYS_FOR_CLEAR;
    return { ...comparison, isClear };
  });
}

function asInsight(found) {
  const { kind, subject, lift, gap, isClear } = found;
  const { claim, evidence } = wordsFor(found);
  return {
    key: `${kind} ${subject.kind} ${subject.id}`,
    kind,
    subject: subject.name,
    value: Math.round(10 * lift) / 10,
    gap,
    strength: isClear ? "clear" : "hint",
    claim,
    evidence,
    text: `${claim}. ${evidence}`,
    filters: { ...subject.filters, rated: 1, ...(kind === "nextDay" && { nextDay: 1 }) },
  };
}
