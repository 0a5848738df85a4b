import { useJournal } from "../../context/journal";
import { useSecondsBlocked } from "./useSecondsBlocked";

/** The props of a PIN pad that hands the current PIN to `action`. */
export function useCurrentPin({ hint, action, onDone }) {
  const journal = useJournal();
  return {
    title: "Enter your PIN",
    hint,
    secondsBlocked: useSecondsBlocked(),
    onPin: (pin) => action(journal, pin).then(onDone),
  };
}
