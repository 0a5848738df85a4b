import { scheduleText } from "../../domain/habits/words";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { HabitTile } from "../habits";
import { Row } from "../ui";
import { GrowingRows } from "./GrowingRows";

/** What another app's habits become, with the reason where one has no equal here. */
export function ImportedHabits({ habits, changes }) {
  const calendar = useCalendarWords();

  function rowOf(habit) {
    const schedule = scheduleText(habit, calendar) + (habit.archived ? ", archived" : "");
    const detail = [schedule, changes.get(habit.id)].filter(Boolean).join(". ");
    return (
      <Row key={habit.id} lead={<HabitTile habit={habit} />} title={habit.name} detail={detail} />
    );
  }

  return <GrowingRows title="What your habits become" items={habits} rowOf={rowOf} />;
}
