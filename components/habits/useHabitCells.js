import { useMemo } from "react";
import { useAppearance } from "../../context/appearance";
import { faded } from "../../design";
import { lookOn, standingOn } from "../../domain/habits/day";
import { standingText } from "../../domain/habits/words";

/** How a YearHeatmap colours and describes a habit's days. */
export function useHabitCells(history) {
  const { colors } = useAppearance();
  return useMemo(
    () => ({
      colorOf(day) {
        const look = lookOn(history, day);
        if (look === "done") return history.habit.color;
        if (look === "partly") return faded(history.habit.color, 0.45);
        return faded(colors.edge, look === "missed" ? 0.5 : 0.12);
      },
      describe: (day) => standingText(standingOn(history, day)),
    }),
    [history, colors],
  );
}
