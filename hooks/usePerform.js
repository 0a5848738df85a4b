import { useCallback } from "react";
import { useJournal } from "../context/journal";
import { warn } from "../context/toasts";
import { messageOf } from "../domain/refusal";
import { JournalClosed } from "../storage/database";

const NOT_SAVED = "That could not be saved. Your phone may be out of space.";

/** What to tell the person about an action that failed. */
export const failureText = (error) => messageOf(error, NOT_SAVED);

/** `perform(action, ...args)` runs an action and tells of a failure. It gives `{ ok, value }`. */
export function usePerform() {
  const journal = useJournal();
  return useCallback(
    async (action, ...args) => {
      try {
        return { ok: true, value: await action(journal, ...args) };
      } catch (error) {
        if (!(error instanceof JournalClosed)) warn(failureText(error));
        return { ok: false, error };
      }
    },
    [journal],
  );
}
