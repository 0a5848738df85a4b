import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Eye from "lucide-react-native/icons/eye";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { View } from "react-native";
import { EmptyNotice, Fact, Rows } from "../ui";
import { ExportHelp } from "./ExportHelp";

export function RestoreStart({ problem }) {
  if (problem) {
    return (
      <>
        <View role="alert" aria-live="polite">
          <EmptyNotice icon={CircleAlert} title="Nothing has changed" message={problem} />
        </View>
        <ExportHelp />
      </>
    );
  }
  return (
    <>
      <EmptyNotice
        icon={ArchiveRestore}
        title="Bring your history"
        message="Choose a Dayhue archive or JSON export, or a file from an app below."
      />
      <ExportHelp />
      <Rows>
        <Fact icon={Eye} title="You see it first">
          Dayhue checks the file and shows what it holds before anything changes.
        </Fact>
        <Fact icon={ShieldCheck} title="Nothing here is lost">
          The file’s days join those on this phone. Bringing it twice adds nothing.
        </Fact>
      </Rows>
    </>
  );
}
