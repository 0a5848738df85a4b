import { use } from "react";
import { eraseEverything } from "../../actions/erase";
import { readRemovalTickets } from "../../backup/removalTickets";
import { JournalStoreContext, usePorts } from "../../context/journal";
import { announce, warn } from "../../context/toasts";
import { useOneAtATime } from "../useOneAtATime";
import { usePerform } from "../usePerform";

const COPIES_WAIT =
  "Deleted from this phone. Your backed-up photos will be removed when you are back online.";

/** Gives `erase()`, which asks nothing and ends at onboarding. It needs no navigator. */
export function useEraseEverything() {
  const store = use(JournalStoreContext);
  const ports = usePorts();
  const perform = usePerform();
  const alone = useOneAtATime();

  async function erase() {
    const { ok } = await perform(eraseEverything);
    if (!ok) return;

    // If the journal does not open, the error page says so, and its Try again goes on deleting.
    await store.getState().reopen();
    if (!store.getState().journal) return;
    if (await copiesMustWait(ports)) warn(COPIES_WAIT);
    else announce("Your data has been deleted.");
  }
  return () => alone(erase);
}

const copiesMustWait = async (ports) =>
  !(await ports.network.isOnline()) && (await readRemovalTickets(ports)).length > 0;
