import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { completeEntry, rateDay } from "../../actions/entries";
import { announce } from "../../context/toasts";
import { hasContent } from "../../domain/entries/entry";
import { entryQuery } from "../../storage/entries";
import { useLiveQuery } from "../useLiveQuery";
import { usePerform } from "../usePerform";

export function useDayRating(date) {
  const perform = usePerform();
  const entry = useLiveQuery(entryQuery(date));
  // A new rating is stored already, but people look for Save after changing one.
  const [changedDate, setChangedDate] = useState(null);
  // On return, from the editor's own Save for one, the entry alone says whether it is saved.
  useFocusEffect(useCallback(() => setChangedDate(null), []));

  const rate = useCallback(
    (rating) => {
      setChangedDate(date);
      return perform(rateDay, date, rating);
    },
    [perform, date],
  );

  return {
    rating: entry?.rating ?? null,
    canSave: Boolean(entry) && hasContent(entry),
    isSaved: entry?.status === "complete" && changedDate !== date,
    rate,
    async clear() {
      const { ok } = await rate(null);
      if (ok) announce("Rating cleared", { label: "Undo", onPress: () => rate(entry.rating) });
    },
    save() {
      setChangedDate(null);
      perform(completeEntry, date);
    },
  };
}
