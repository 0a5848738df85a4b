import { router } from "expo-router";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Eye from "lucide-react-native/icons/eye";
import Picture from "lucide-react-native/icons/image";
import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import { usePorts } from "../../context/journal";
import { returnedText } from "../../domain/backup/words";
import { useBackup } from "../../hooks/backup/useBackup";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { recoveryTallyQuery } from "../../storage/photoRecovery";
import { Fact, NotFoundPage, Page, PageHeader, Row, Rows, SwitchRow } from "../ui";
import { BackupProgress } from "./BackupProgress";
import { RecoveryCodeDialog } from "./RecoveryCodeDialog";

export const BackupPage = () => (usePorts().photoStore ? <Backup /> : <NotFoundPage />);

function Backup() {
  const { isOn, isCodeSeen, tally, code, showCode, hideCode, turn, offerRemoval } = useBackup();
  const recovery = useLiveQuery(recoveryTallyQuery);
  const hasKeptCopies = !isOn && tally?.copies > 0;

  return (
    <Page header={<PageHeader back title="Photo backup" />}>
      <Rows note={hasKeptCopies && "The copies made so far are still in the backup."}>
        <SwitchRow
          icon={CloudUpload}
          title="Photo backup"
          detail="A copy of each photo, in case this phone is lost"
          checked={isOn}
          onChange={turn}
        />
        {hasKeptCopies && (
          <Row danger icon={Trash} title="Remove the copies" end={null} onPress={offerRemoval} />
        )}
      </Rows>
      {isOn && tally && <BackupProgress tally={tally} />}
      <Rows title="Your privacy">
        <Fact icon={Picture} title="What leaves this phone">
          Each photo and its day. Never your ratings, notes, habits, places or name.
        </Fact>
        <Fact icon={Eye} title="Who can see it">
          Anyone with your recovery code, and whoever runs the backup server. Photos are encrypted
          only on the way there.
        </Fact>
      </Rows>
      <Rows title="On a new phone">
        {(isOn || hasKeptCopies) && (
          <Row
            icon={KeyRound}
            title="Recovery code"
            detail="Keep it somewhere other than this phone"
            value={isCodeSeen ? undefined : "New"}
            onPress={showCode}
          />
        )}
        <Row
          icon={CloudDownload}
          title="Get photos back"
          detail={recovery?.total > 0 ? returnedText(recovery) : "With your old phone’s code"}
          onPress={() => router.navigate("/settings/backup/recover")}
        />
      </Rows>
      {code && <RecoveryCodeDialog code={code} onClose={hideCode} />}
    </Page>
  );
}
