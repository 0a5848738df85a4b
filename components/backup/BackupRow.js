import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { tryBackupNow } from "../../actions/backup";
import { useSetting } from "../../context/journal";
import { OFFLINE, backedUpText, failedText } from "../../domain/backup/words";
import { useIsOnline } from "../../hooks/backup/useIsOnline";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { usePerform } from "../../hooks/usePerform";
import { backupTallyQuery } from "../../storage/photoCopies";
import { Row } from "../ui";

/** For Settings. */
export function BackupRow() {
  const perform = usePerform();
  const isOnline = useIsOnline();
  const isOn = useSetting("photoBackup");
  const isCodeSeen = useSetting("recoveryCodeSeen");
  const tally = useLiveQuery(backupTallyQuery);
  return (
    <>
      <Row
        icon={CloudUpload}
        title="Photo backup"
        detail={isOn && tally && detailOf(tally, { isOnline, isCodeSeen })}
        value={isOn ? "On" : "Off"}
        onPress={() => router.navigate("/settings/backup")}
      />
      {isOn && isOnline && tally?.problems.length > 0 && (
        <Row icon={RefreshCw} title="Try now" end={null} onPress={() => perform(tryBackupNow)} />
      )}
    </>
  );
}

const detailOf = (tally, { isOnline, isCodeSeen }) =>
  [
    backedUpText(tally),
    ...tally.problems.map(failedText),
    !isOnline && tally.uploaded < tally.total && OFFLINE,
    !isCodeSeen && "You have a new recovery code to keep.",
  ]
    .filter(Boolean)
    .join("\n");
