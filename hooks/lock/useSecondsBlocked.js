import { useCallback, useSyncExternalStore } from "react";
import { forgiveTries, secondsBlocked } from "../../actions/lock";
import { useJournal } from "../../context/journal";
import { useLock } from "../../context/lock";
import { usePerform } from "../usePerform";

/** Counts down while PIN entry is blocked, and gives the tries back at 0. */
export function useSecondsBlocked() {
  const journal = useJournal();
  const perform = usePerform();
  const isBlocked = useLock("blockedUntil") !== null;

  const subscribe = useCallback(
    (onTick) => {
      if (!isBlocked) return () => {};
      const tick = () => (secondsBlocked(journal) > 0 ? onTick() : perform(forgiveTries));
      const timer = setInterval(tick, 250);
      return () => clearInterval(timer);
    },
    [journal, perform, isBlocked],
  );
  return useSyncExternalStore(subscribe, () => secondsBlocked(journal));
}
