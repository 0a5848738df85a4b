import { useLocalSearchParams } from "expo-router";
import { useHabitHistories } from "./useHabitHistories";

/** The history of the route's habit: undefined until it is read, and null if there is none. */
export function useHabit() {
  const { id } = useLocalSearchParams();
  const histories = useHabitHistories();
  return histories && (histories.find(({ habit }) => habit.id === id) ?? null);
}
