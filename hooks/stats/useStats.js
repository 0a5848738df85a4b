import { useCallback, useDeferredValue, useMemo, useState } from "react";
import { useSetting, useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { isWithin, periodOf } from "../../domain/periods";
import { NO_DAYS, statsPeriodOf } from "../../domain/stats/period";
import { moodDaysQuery } from "../../storage/moodDays";
import { outlineQuery } from "../../storage/outline";
import { useHabitHistories } from "../habits/useHabitHistories";
import { useLastRead } from "../useLastRead";
import { useLiveQuery } from "../useLiveQuery";

/**
 * The chosen `unit` ("week", "month", "year" or "all") and its `period`, which is enough for the
 * figure and the trend. `detailedPeriod` adds its `moodDays`, and follows without holding up a tap.
 */
export function useStats() {
  const today = toDay(useToday());
  const weekStart = useSetting("weekStart");
  const histories = useHabitHistories();
  const outline = useLiveQuery(outlineQuery);
  // With no day chosen the period is today's, and moves on with it.
  const [{ unit, day = today }, setChoice] = useState({ unit: "month" });

  const period = useMemo(
    () =>
      outline && histories && statsPeriodOf(unit, day, { outline, histories, today, weekStart }),
    [unit, day, outline, histories, today, weekStart],
  );
  const moodDays = useLiveQuery(moodDaysQuery(period?.range ?? NO_DAYS));
  const detailed = useMemo(() => period && moodDays && { ...period, moodDays }, [period, moodDays]);

  return {
    unit,
    ratedDays: outline?.ratings.size,
    period,
    detailedPeriod: useDeferredValue(useLastRead(detailed), null),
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
