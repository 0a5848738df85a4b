import { eraseEvent, keepEvent } from "../../actions/events";
import { confirm } from "../../context/overlays";
import { eventsQuery } from "../../storage/events";
import { useLiveQuery } from "../useLiveQuery";
import { usePerform } from "../usePerform";
import { useRouteRecord } from "../useRouteRecord";

/** The route's `event`, undefined until it is read and null if there is none, and its verbs. */
export function useEventEditing() {
  const perform = usePerform();
  const event = useRouteRecord(useLiveQuery(eventsQuery));

  return {
    event,
    save: (values) => perform(keepEvent, values, event.id),
    /** Resolves to whether it happened. */
    async erase() {
      const what = event.recurrence === "none" ? "The event" : "The whole series, past and future,";
      const agreed = await confirm({
        title: `Delete ${event.title}?`,
        message: `${what} will be gone for good.`,
        action: "Delete",
        danger: true,
      });
      return agreed && (await perform(eraseEvent, event.id)).ok;
    },
  };
}
