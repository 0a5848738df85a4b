import { createStore } from "zustand/vanilla";
import { defineNotifier } from "../../notifications/notifier";

/** A Notifier that only keeps its plan, as a store of `{ id, time, repeat, message }`. */
export function createMemoryNotifier(isAllowed = () => true) {
  const plan = createStore(() => []);
  const without = (id) => plan.getState().filter((reminder) => reminder.id !== id);
  const notifier = defineNotifier({
    async schedule(id, time, repeat, message) {
      if (isAllowed()) plan.setState([...without(id), { id, time, repeat, message }], true);
      return isAllowed();
    },
    cancel: async (id) => plan.setState(without(id), true),
    cancelAll: async () => plan.setState([], true),
  });
  return { ...notifier, plan };
}
