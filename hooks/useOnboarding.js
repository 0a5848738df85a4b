import { useState } from "react";
import { leaveOnboarding } from "../actions/onboarding";
import { useSetting } from "../context/journal";
import { toggled } from "../domain/lists";
import { useOneAtATime } from "./useOneAtATime";
import { usePerform } from "./usePerform";

export function useOnboarding() {
  const perform = usePerform();
  const alone = useOneAtATime();
  const [step, setStep] = useState(0);
  const [starters, setStarters] = useState([]);
  const [reminderTime, setReminderTime] = useState(useSetting("reminderTime"));

  return {
    step,
    setStep,
    starters,
    toggleStarter: (starter) => setStarters(toggled(starters, starter)),
    reminderTime,
    setReminderTime,
    /** Skipping keeps what was chosen so far. */
    leave: () => alone(() => perform(leaveOnboarding, { starters, reminderTime })),
  };
}
