import { useLocalSearchParams } from "expo-router";
import { eraseEvent, keepEvent } from "../actions/events";
import { confirm } from "../context/overlays";
import { eventsQuery } from "../storage/events";
import { useLastRead } from "./useLastRead";
import { useLiveQuery } from "./useLiveQuery";
import { usePerform } from "./usePerform";

/** The route's `event`, undefined until it is read and null if there is none, and its verbs. */
export function useEventEditing() {
  const perform = usePerform();
  const { id } = useLocalSearchParams();
  const events = useLiveQuery(eventsQuery);
  // A deleted event stays on its page while the page slides away.
  const event = useLastRead(events?.find((one) => one.id === id));

  return {
    event: events && (event ?? null),
    save: (values) => perform(keepEvent, values, id),
    /** Resolves to whether it happened. */
    async erase() {
      const what = event.recurrence === "none" ? "The event" : "The whole series, past and future,";
      const agreed = await confirm({
        title: `Delete ${event.title}?`,
        message: `${what} will be gone for good.`,
        action: "Delete",
        danger: true,
      });
      return agreed && (await perform(eraseEvent, id)).ok;
    },
  };
}
