import { toDay } from "../../domain/days";
import { standingOn } from "../../domain/habits/day";
import { countOn } from "../../domain/habits/log";
import { useHabitHistories } from "../../hooks/habits/useHabitHistories";
import { DayCheckIns } from "../checkIns";
import { HabitTile } from "../habits";
import { Heading, Row, Rows } from "../ui";

/**
 * The day's Dailies, unless it was before the first habit. A day that lies ahead cannot be ticked,
 * but shows what was ticked on it before a flight west.
 */
export function DayDailies({ date, hasBegun }) {
  const histories = useHabitHistories() ?? [];
  const day = toDay(date);
  if (hasBegun) return histories.some(({ from }) => from <= day) && <DayCheckIns date={date} />;

  const ticked = histories.filter(({ log }) => countOn(log, day) > 0);
  if (ticked.length === 0) return null;

  function rowOf(history) {
    const { habit } = history;
    const { look, count, target } = standingOn(history, day);
    const value = look === "done" ? "Done" : `${count} of ${target}`;
    return (
      <Row key={habit.id} lead={<HabitTile habit={habit} />} title={habit.name} value={value} />
    );
  }

  return (
    <>
      <Heading spaced title="Dailies" />
      <Rows>{ticked.map(rowOf)}</Rows>
    </>
  );
}
