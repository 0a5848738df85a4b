import { useStore } from "zustand";
import { browserPorts } from "../standIns";

export function PendingReminders() {
  const plan = useStore(browserPorts.notifier.plan);
  return (
    <fieldset>
      <legend>Pending reminders: {plan.length}</legend>
      {plan.map(({ id, time, message }) => (
        <div key={id}>
          {time.toLocaleString()}: {message.title}
        </div>
      ))}
    </fieldset>
  );
}
