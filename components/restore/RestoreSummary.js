import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { OTHER_APPS } from "../../constants/otherApps";
import { Button, EmptyNotice } from "../ui";
import { OutcomeRows } from "./OutcomeRows";

export function RestoreSummary({ outcome, onChoose }) {
  const appName = OTHER_APPS[outcome.source]?.name;
  return (
    <>
      <View role="status" aria-live="polite">
        <EmptyNotice
          icon={Check}
          title={appName ? `Your ${appName} history is here` : "Your journal is back"}
          message="You will find it in your calendar, Dailies and Stats."
        />
      </View>
      <OutcomeRows title="What changed" outcome={outcome} remarks={outcome.remarks} />
      <Button kind="quiet" title="Choose another file" onPress={onChoose} />
    </>
  );
}
