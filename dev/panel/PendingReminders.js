import { useStore } from "zustand";
import { browserPorts } from "../standIns";

const WHEN = { dateStyle: "medium", timeStyle: "short" };

export function PendingReminders() {
  const { notifier } = browserPorts;
  const plan = useStore(notifier.plan);
  return (
    <fieldset>
      <legend>Pending reminders: {plan.length}</legend>
      {plan.map((reminder) => (
        <button key={reminder.id} title="Play a tap on it" onClick={() => notifier.tap(reminder)}>
          {reminder.time.toLocaleString(undefined, WHEN)}: {reminder.message.title}
        </button>
      ))}
    </fieldset>
  );
}
