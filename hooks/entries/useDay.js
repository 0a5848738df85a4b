import { useNavigation } from "expo-router";
import { bookmarkDay, rateDay } from "../../actions/entries";
import { useToday } from "../../context/journal";
import { announce } from "../../context/toasts";
import { isDate } from "../../domain/days";
import { entryQuery } from "../../storage/entries";
import { useLiveQuery } from "../useLiveQuery";
import { usePerform } from "../usePerform";

/** One day, to read. Its `entry` is undefined until it is read. */
export function useDay(date) {
  const navigation = useNavigation();
  const perform = usePerform();
  const today = useToday();
  const entry = useLiveQuery(entryQuery(date));
  // The day changes in place, so that Back leaves at once however many were leafed through.
  const showDate = (other) => isDate(other) && navigation.setParams({ date: other });

  return {
    entry,
    today,
    showDate,
    toggleBookmark: () => perform(bookmarkDay, date, !entry?.bookmarked),
    async rate(rating) {
      const undo = { label: "Undo", onPress: () => perform(rateDay, date, entry.rating) };
      if ((await perform(rateDay, date, rating)).ok) announce(`Rated ${rating} of 10`, undo);
    },
  };
}
