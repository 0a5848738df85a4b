import { createStore } from "zustand/vanilla";
import { defineNotifier } from "../../notifications/notifier";

/**
 * A Notifier that only keeps its `plan`, a store of `{ id, time, repeat, message }` in order of
 * time. `tap(reminder)` plays a tap on one of them.
 */
export function createMemoryNotifier(isAllowed = () => true) {
  const plan = createStore(() => []);
  const without = (id) => plan.getState().filter((reminder) => reminder.id !== id);
  let tapListener = null;
  let unheardDate = null;

  const notifier = defineNotifier({
    async schedule(id, time, repeat, message) {
      if (!isAllowed()) return false;
      const reminders = [...without(id), { id, time, repeat, message }];
      reminders.sort((a, b) => a.time - b.time);
      plan.setState(reminders, true);
      return true;
    },
    cancel: async (id) => plan.setState(without(id), true),
    cancelAll: async () => plan.setState([], true),
    onTap(listener) {
      tapListener = listener;
      if (unheardDate) listener(unheardDate);
      unheardDate = null;
      return () => void (tapListener = null);
    },
  });

  function tap({ message }) {
    if (tapListener) tapListener(message.date);
    else unheardDate = message.date;
  }

  return { ...notifier, plan, tap };
}
