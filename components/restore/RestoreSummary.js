import Check from "lucide-react-native/icons/check";
import { View } from "react-native";
import { EmptyNotice } from "../ui";
import { OutcomeRows } from "./OutcomeRows";

export function RestoreSummary({ outcome }) {
  return (
    <>
      <View role="status" aria-live="polite">
        <EmptyNotice
          icon={Check}
          title="Your journal is back"
          message="You will find it in your calendar, Dailies and Stats."
        />
      </View>
      <OutcomeRows title="What changed" outcome={outcome} />
    </>
  );
}
