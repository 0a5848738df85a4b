import { useSharedValue } from "react-native-reanimated";
import { arrangeHabits } from "../../actions/habits";
import { useDailies } from "../../hooks/habits/useDailies";
import { usePerform } from "../../hooks/usePerform";
import { Page, PageHeader } from "../ui";
import { MovableHabit } from "./MovableHabit";

export function HabitOrderPage() {
  const perform = usePerform();
  const habits = useDailies()?.active.map(({ habit }) => habit) ?? [];
  const drag = useSharedValue(null);

  function move(from, to) {
    const ids = habits.map(({ id }) => id);
    ids.splice(to, 0, ...ids.splice(from, 1));
    perform(arrangeHabits, ids);
  }

  return (
    <Page header={<PageHeader back title="Reorder" subtitle="Hold and drag, or use the arrows" />}>
      {habits.map((habit, index) => (
        <MovableHabit
          key={habit.id}
          habit={habit}
          index={index}
          lastIndex={habits.length - 1}
          drag={drag}
          onMove={move}
        />
      ))}
    </Page>
  );
}
