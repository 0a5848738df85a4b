import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { findInsights } from "../../domain/insights/find";
import { ALL_TIME } from "../../domain/periods";
import { locationsQuery } from "../../storage/locations";
import { moodDaysQuery } from "../../storage/moodDays";
import { tagsQuery } from "../../storage/tags";
import { useCalendarWords } from "../useCalendarWords";
import { useHabitHistories } from "../habits/useHabitHistories";
import { useLiveQuery } from "../useLiveQuery";

const SLICE_MS = 8;

/**
 * `{ insights, ratedDays }` for the whole journal; undefined at first. They are worked out between
 * frames, only while the screen is shown, and again only when what they read has changed.
 */
export function useInsights() {
  const { formats, weekStart } = useCalendarWords();
  const moodDays = useLiveQuery(moodDaysQuery(ALL_TIME));
  const tags = useLiveQuery(tagsQuery);
  const locations = useLiveQuery(locationsQuery);
  const histories = useHabitHistories();
  const [found, setFound] = useState();

  const search = useMemo(() => {
    const journal = { moodDays, tags, locations, histories };
    return Object.values(journal).every(Boolean) && findInsights(journal, { formats, weekStart });
  }, [moodDays, tags, locations, histories, formats, weekStart]);

  const isDue = search && found?.search !== search;
  const ratedDays = moodDays?.ratings.size;
  useFocusEffect(
    useCallback(() => {
      if (isDue)
        return runInSlices(search, (insights) => setFound({ search, insights, ratedDays }));
    }, [isDue, search, ratedDays]),
  );
  return found;
}

/** Works through a generator a few milliseconds at a time. Returns a function that pauses it. */
function runInSlices(steps, onDone) {
  let timer = setTimeout(function slice() {
    const deadline = performance.now() + SLICE_MS;
    let step;
    do step = steps.next();
    while (!step.done && performance.now() < deadline);
    if (step.done) onDone(step.value);
    else timer = setTimeout(slice);
  });
  return () => clearTimeout(timer);
}
