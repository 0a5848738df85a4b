import { useCallback, useMemo, useState } from "react";
import { useSetting, useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { ALL_TIME, isWithin, periodOf, yearOf } from "../../domain/periods";
import { overallMood } from "../../domain/stats/mood";
import { INSIGHT_DAYS_NEEDED } from "../../domain/stats/thresholds";
import { ratingsQuery } from "../../storage/entries";
import { journalReachQuery, moodDaysQuery } from "../../storage/moodDays";
import { useHabitHistories } from "../habits/useHabitHistories";
import { useLastRead } from "../useLastRead";
import { useLiveQuery } from "../useLiveQuery";

const NO_DAYS = { from: 1, to: 0 };

/**
 * The chosen `unit` ("week", "month", "year" or "all"), and the `period` on show: the last one
 * stays until the next is read. It reads no more days than that period and the one before it.
 */
export function useStats() {
  const today = toDay(useToday());
  const weekStart = useSetting("weekStart");
  const histories = useHabitHistories();
  const reach = useLiveQuery(journalReachQuery(INSIGHT_DAYS_NEEDED));
  // With no day chosen the period is today's, and moves on with it.
  const [{ unit, day = today }, setChoice] = useState({ unit: "month" });

  const [range, before] = useMemo(() => {
    if (unit === "all") return [ALL_TIME, NO_DAYS];
    const shown = periodOf(unit, day, weekStart);
    return [shown, periodOf(unit, shown.from - 1, weekStart)];
  }, [unit, day, weekStart]);
  const moodDays = useLiveQuery(moodDaysQuery(range));
  const ratingsBefore = useLiveQuery(ratingsQuery(before));

  const period = useMemo(() => {
    if (!reach || !histories || !moodDays || !ratingsBefore) return undefined;
    const span = {
      from: Math.min(today, reach.first ?? today, ...histories.map(({ from }) => from)),
      to: Math.max(today, reach.last ?? today),
    };
    return {
      unit,
      day,
      span,
      // All is the sum of the journal's years, so a birthday does not count back to its birth.
      range: unit === "all" ? { from: yearOf(span.from).from, to: yearOf(span.to).to } : range,
      moodDays,
      histories,
      mood: overallMood(moodDays.ratings),
      before: { ...before, ...overallMood(ratingsBefore) },
    };
  }, [unit, day, range, before, reach, histories, moodDays, ratingsBefore, today]);

  return {
    unit,
    ratedDays: reach?.rated,
    period: useLastRead(period),
    showUnit: (next) => setChoice((choice) => ({ ...choice, unit: next })),
    showPeriod: useCallback(
      (next, someDay) => {
        const isCurrent = isWithin(periodOf(next, someDay, weekStart), today);
        setChoice({ unit: next, day: isCurrent ? undefined : someDay });
      },
      [today, weekStart],
    ),
  };
}
