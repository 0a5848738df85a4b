import { writeExport } from "../../actions/exports";
import { useJournal } from "../../context/journal";
import { confirm } from "../../context/overlays";
import { warn } from "../../context/toasts";
import { Cancelled } from "../../domain/progress";
import { useLongWork } from "./useLongWork";

const NOT_EXPORTED = "The export could not be made. Your phone may be out of space.";

const READY = {
  title: "Your export is ready",
  message: "Choose where to keep it.",
  action: "Share",
};

/** `save(kind)` writes an export and hands it to the share sheet. */
export function useExport() {
  const journal = useJournal();
  const { lifecycle, shareSheet } = journal.ports;
  const { progress, run, cancel } = useLongWork();

  async function writeAndShare(kind, report) {
    let wasAway = false;
    const unsubscribe = lifecycle.subscribe(() => (wasAway = true));
    try {
      const { uri, ...type } = await writeExport(journal, kind, report);
      await report("Ready to share", 1);
      // The app may have locked meanwhile. A question waits under the lock; a share sheet would not.
      if (!wasAway || (await confirm(READY))) await shareSheet.offer(uri, type);
    } catch (error) {
      if (!(error instanceof Cancelled)) warn(NOT_EXPORTED);
    } finally {
      unsubscribe();
    }
  }

  return { progress, cancel, save: (kind) => run((report) => writeAndShare(kind, report)) };
}
