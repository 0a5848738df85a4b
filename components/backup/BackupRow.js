import { router } from "expo-router";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import { useSetting } from "../../context/journal";
import { PROBLEM_WORDS, backedUpText } from "../../domain/backup/words";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { backupTallyQuery } from "../../storage/photoCopies";
import { Row } from "../ui";

/** For Settings. */
export function BackupRow() {
  const isOn = useSetting("photoBackup");
  const isCodeSeen = useSetting("recoveryCodeSeen");
  const tally = useLiveQuery(backupTallyQuery);
  return (
    <Row
      icon={CloudUpload}
      title="Photo backup"
      detail={isOn && tally && detailOf(tally, isCodeSeen)}
      value={isOn ? "On" : "Off"}
      onPress={() => router.navigate("/settings/backup")}
    />
  );
}

const detailOf = (tally, isCodeSeen) =>
  [
    backedUpText(tally),
    PROBLEM_WORDS[tally.problems[0]?.problem],
    !isCodeSeen && "You have a new recovery code to keep.",
  ]
    .filter(Boolean)
    .join("\n");
