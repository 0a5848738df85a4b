import { endRecovery, removeOldCopies } from "../../actions/photoRecovery";
import { useSetting } from "../../context/journal";
import { confirm } from "../../context/overlays";
import { announce } from "../../context/toasts";
import { useClose } from "../useClose";
import { useOneAtATime } from "../useOneAtATime";
import { usePerform } from "../usePerform";

const STOP = {
  title: "Stop getting photos back?",
  message: "Those that are back stay. To get the rest, enter the code again.",
  action: "Stop",
  dismissal: "Keep going",
};
const REMOVE_OLD = {
  title: "Remove the old copies?",
  message:
    "The old phone’s backup will be emptied, and its recovery code will stop working. This phone’s backup stays.",
  action: "Remove copies",
  danger: true,
};

/** The ways out of a recovery. */
export function useRecoveryEnd() {
  const perform = usePerform();
  const close = useClose();
  const alone = useOneAtATime();

  const end = (action, question, notice) => () =>
    alone(async () => {
      if ((question && !(await confirm(question))) || !(await perform(action)).ok) return;
      if (notice) announce(notice);
      close();
    });

  return {
    isFromOwnBackup: useSetting("recoveringFrom") === useSetting("installId"),
    stop: end(endRecovery, STOP),
    finish: end(endRecovery),
    removeOld: end(removeOldCopies, REMOVE_OLD, "The old copies are removed"),
  };
}
