import { useState } from "react";
import {
  noteRecoveryCodeSeen,
  readRecoveryCode,
  removeAllCopies,
  turnBackupOff,
  turnBackupOn,
} from "../../actions/backup";
import { useSetting } from "../../context/journal";
import { confirm } from "../../context/overlays";
import { announce } from "../../context/toasts";
import { backupTallyQuery } from "../../storage/photoCopies";
import { useIsOnline } from "./useIsOnline";
import { useLiveQuery } from "../useLiveQuery";
import { useOneAtATime } from "../useOneAtATime";
import { usePerform } from "../usePerform";

const REMOVE_COPIES = {
  title: "Remove the copies?",
  message:
    "The backup will be emptied, and its recovery code will stop working. Your photos stay on this phone.",
  action: "Remove copies",
  dismissal: "Keep copies",
  danger: true,
};

export function useBackup() {
  const perform = usePerform();
  const alone = useOneAtATime();
  const isOnline = useIsOnline();
  const tally = useLiveQuery(backupTallyQuery);
  const [code, setCode] = useState(null);

  async function showCode() {
    const { ok, value } = await perform(readRecoveryCode);
    if (ok) setCode(value);
  }

  async function offerRemoval() {
    if (!(await confirm(REMOVE_COPIES)) || !(await perform(removeAllCopies)).ok) return;
    announce(isOnline ? "Removing the copies" : "The copies will go when you are back online");
  }

  async function turn(isOn) {
    if (!(await perform(isOn ? turnBackupOn : turnBackupOff)).ok) return;
    if (isOn) await showCode();
    else if (tally?.copies > 0) await offerRemoval();
  }

  return {
    isOn: useSetting("photoBackup"),
    isCodeSeen: useSetting("recoveryCodeSeen"),
    tally,
    /** The recovery code while it is being shown, and otherwise null. */
    code,
    showCode,
    hideCode() {
      setCode(null);
      perform(noteRecoveryCodeSeen);
    },
    turn: (isOn) => alone(() => turn(isOn)),
    offerRemoval: () => alone(offerRemoval),
  };
}
