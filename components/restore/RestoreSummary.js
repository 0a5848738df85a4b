import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { OTHER_APPS } from "../../constants/otherApps";
import { remarksOnUnrated } from "../../domain/formats/importing/moods";
import { Button, EmptyNotice } from "../ui";
import { OutcomeRows } from "./OutcomeRows";

export function RestoreSummary({ outcome, onChoose }) {
  const { source, imported } = outcome;
  const appName = OTHER_APPS[source]?.name;
  const remarks = imported && [...remarksOnUnrated(imported.scale), ...imported.remarks];
  return (
    <>
      <View role="status" aria-live="polite">
        <EmptyNotice
          icon={Check}
          title={appName ? `Your ${appName} history is here` : "Your journal is back"}
          message="You will find it in your calendar, Dailies and Stats."
        />
      </View>
      <OutcomeRows title="What changed" outcome={outcome} remarks={remarks} />
      <Button kind="quiet" title="Choose another file" onPress={onChoose} />
    </>
  );
}
