import { archiveHabit, eraseHabit, resumeHabit } from "../../actions/habits";
import { confirm } from "../../context/overlays";
import { announce } from "../../context/toasts";
import { counted } from "../../domain/text";
import { usePerform } from "../usePerform";

/** Putting a habit away, and taking it back. Each resolves to whether it happened. */
export function useHabitShelf({ habit, log }) {
  const perform = usePerform();

  return {
    async archive() {
      const { ok } = await perform(archiveHabit, habit.id);
      const undo = { label: "Undo", onPress: () => perform(resumeHabit, habit.id) };
      if (ok) announce(`${habit.name} archived`, undo);
      return ok;
    },
    async restore() {
      const { ok } = await perform(resumeHabit, habit.id);
      if (ok) announce(`${habit.name} is back in your Dailies`);
      return ok;
    },
    async erase() {
      const checkIns = counted([...log.values()].filter((mark) => mark > 0).length, "check-in");
      const gentler = habit.archived ? "" : " To keep its history, archive it instead.";
      const agreed = await confirm({
        title: `Delete ${habit.name}?`,
        message: `The habit and its ${checkIns} will be gone for good.${gentler}`,
        action: "Delete",
        danger: true,
      });
      return agreed && (await perform(eraseHabit, habit.id)).ok;
    },
  };
}
