import { useLocalSearchParams, useNavigation } from "expo-router";
import { useToday } from "../../context/journal";
import { isDate } from "../../domain/days";

/** The date that Today shows: today itself, unless the person or a reminder chose an earlier one. */
export function useShownDate() {
  const today = useToday();
  const navigation = useNavigation();
  const chosen = useLocalSearchParams().date;
  return {
    today,
    date: isDate(chosen) && chosen < today ? chosen : today,
    showDate: (date) => navigation.setParams({ date: date < today ? date : undefined }),
  };
}
