import { useMemo, useState } from "react";
import { periodOf } from "../../domain/periods";
import { ticksOf } from "../../domain/stats/axis";
import { habitSubject, tagOrHabitOf, tagSubject } from "../../domain/stats/subjects";
import { countsAlong, trendOf } from "../../domain/stats/trend";
import { moodDaysQuery } from "../../storage/moodDays";
import { tagsQuery } from "../../storage/tags";
import { useCalendarWords } from "../useCalendarWords";
import { useLiveQuery } from "../useLiveQuery";

const GRAINS = { week: ["day"], month: ["day"], year: ["week", "month"], all: ["month", "year"] };
// By month, the whole of a journal younger than this would be a lone dot or two.
const YOUNG_DAYS = 60;

/** A period's `points` at the chosen `grain`, and the `marks` of a chosen tag or habit on them. */
export function useTrend({ unit, range, span, ratings, histories }) {
  const { formats, weekStart } = useCalendarWords();
  const tags = useLiveQuery(tagsQuery);
  const moodDays = useLiveQuery(moodDaysQuery(range));
  const [chosenGrains, setChosenGrains] = useState({ year: "month" });
  const [markedKey, mark] = useState(null);
  const grains = unit === "all" && span.to - span.from < YOUNG_DAYS ? ["day"] : GRAINS[unit];
  const grain = grains.find((one) => one === chosenGrains[unit]) ?? grains[0];

  const { points, ticks } = useMemo(() => {
    const drawn =
      unit === "all"
        ? { from: periodOf(grain, span.from).from, to: periodOf(grain, span.to).to }
        : range;
    const trend = trendOf(ratings, drawn, grain, weekStart);
    return { points: trend, ticks: ticksOf(trend, unit, grain, formats) };
  }, [unit, range, span, ratings, grain, weekStart, formats]);

  const marks = useMemo(() => {
    const { tag, history } = tagOrHabitOf(markedKey, { tags, histories });
    const subject = tag
      ? moodDays && tagSubject(tag, moodDays)
      : history && habitSubject(history, range);
    if (!subject) return null;
    const counts = countsAlong(points, subject.days);
    const shares = counts.map((count, i) => count / (points[i].to - points[i].from + 1));
    return { id: markedKey, name: subject.name, color: subject.color, counts, shares };
  }, [tags, histories, markedKey, moodDays, range, points]);

  return {
    points,
    ticks,
    marks,
    tags,
    grain,
    grains,
    setGrain: (next) => setChosenGrains({ ...chosenGrains, [unit]: next }),
    mark,
  };
}
