import { useState } from "react";
import { reviseHabit, startHabit } from "../../actions/habits";
import { accentAt } from "../../constants/accents";
import { BLANK_HABIT, STARTER_HABITS } from "../../constants/starterHabits";
import { notYetStarted } from "../../domain/habits/starters";
import { useHabit } from "../../hooks/habits/useHabit";
import { useHabitHistories } from "../../hooks/habits/useHabitHistories";
import { usePerform } from "../../hooks/usePerform";
import { NotFoundPage } from "../ui";
import { HabitForm } from "./HabitForm";

export function NewHabitPage() {
  const histories = useHabitHistories();
  return histories && <NewHabitForm knownHabits={histories.map(({ habit }) => habit)} />;
}

function NewHabitForm({ knownHabits }) {
  const perform = usePerform();
  // As they were on opening, so that the form holds still while it saves.
  const [known] = useState(knownHabits);
  return (
    <HabitForm
      title="New habit"
      initialValues={{ ...BLANK_HABIT, color: accentAt(known.length) }}
      starters={notYetStarted(STARTER_HABITS, known)}
      save={(values) => perform(startHabit, values)}
    />
  );
}

export function EditHabitPage() {
  const perform = usePerform();
  const history = useHabit();
  if (!history) return history === null && <NotFoundPage />;
  return (
    <HabitForm
      title="Edit habit"
      scheduleNote="A change applies from today. Earlier days stay as they were."
      initialValues={history.habit}
      save={(values) => perform(reviseHabit, history.habit.id, values)}
    />
  );
}
