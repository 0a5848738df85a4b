import { useRef } from "react";
import { eraseEverything } from "../actions/erase";
import { useJournalStore } from "../context/journal";
import { usePerform } from "./usePerform";

/** Gives `erase()`, which asks nothing and ends at onboarding. It needs no navigator. */
export function useEraseEverything() {
  const { reopen } = useJournalStore();
  const perform = usePerform();
  const hasBegun = useRef(false);

  return async function erase() {
    if (hasBegun.current) return;
    hasBegun.current = true;
    const { ok } = await perform(eraseEverything);
    hasBegun.current = ok;
    if (ok) await reopen();
  };
}
