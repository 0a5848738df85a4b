import { useMemo } from "react";
import { checkIn, skipDay } from "../../actions/checkIns";
import { usePorts } from "../../context/journal";
import { announce } from "../../context/toasts";
import { usePerform } from "../usePerform";

/** The ways to mark a habit's days. `standing` is the day as the screen shows it. */
export function useCheckIn(habitId) {
  const perform = usePerform();
  const { haptics } = usePorts();

  return useMemo(() => {
    function setCount(date, count) {
      haptics.tap();
      return perform(checkIn, habitId, date, count);
    }

    /** For a change that a second tap would not take back. */
    async function withUndo(change, message, date, { look, count }) {
      const onPress = () =>
        look === "skipped" ? perform(skipDay, habitId, date) : setCount(date, count);
      if ((await change).ok) announce(message, { label: "Undo", onPress });
    }

    function jumpTo(count, date, standing) {
      const change = setCount(date, count);
      const losesCount = standing.count !== 0 && standing.count !== standing.target;
      if (!losesCount && standing.look !== "skipped") return;
      withUndo(
        change,
        count >= standing.target ? "Marked done" : "Check-in taken back",
        date,
        standing,
      );
    }

    return {
      setCount,
      /** One more, or one short of the target if the day is done. */
      tick(date, standing) {
        if (standing.look === "done") jumpTo(standing.target - 1, date, standing);
        else setCount(date, standing.count + 1);
      },
      /** All of the day's target, or none of it if the day is done. */
      toggleDone: (date, standing) =>
        jumpTo(standing.look === "done" ? 0 : standing.target, date, standing),
      skip: (date, standing) =>
        withUndo(perform(skipDay, habitId, date), "Day skipped", date, standing),
    };
  }, [perform, haptics, habitId]);
}
