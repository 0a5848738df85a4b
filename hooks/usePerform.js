import { useCallback } from "react";
import { useJournal } from "../context/journal";
import { warn } from "../context/toasts";
import { Refusal } from "../domain/refusal";
import { JournalClosed } from "../storage/database";

const NOT_SAVED = "That could not be saved. Your phone may be out of space.";

/** `perform(action, ...args)` runs an action and tells of a failure. It gives `{ ok, value }`. */
export function usePerform() {
  const journal = useJournal();
  return useCallback(
    async (action, ...args) => {
      try {
        return { ok: true, value: await action(journal, ...args) };
      } catch (error) {
        if (error instanceof Refusal) warn(error.message);
        else if (!(error instanceof JournalClosed)) warn(NOT_SAVED);
        return { ok: false, error };
      }
    },
    [journal],
  );
}
