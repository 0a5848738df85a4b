import { useState } from "react";
import { leaveOnboarding } from "../actions/onboarding";
import { useSetting } from "../context/journal";
import { usePerform } from "./usePerform";

export function useOnboarding() {
  const perform = usePerform();
  const [step, setStep] = useState(0);
  const [starters, setStarters] = useState([]);
  const [reminderTime, setReminderTime] = useState(useSetting("reminderTime"));
  const [isLeaving, setIsLeaving] = useState(false);

  return {
    step,
    setStep,
    starters,
    toggleStarter: (starter) =>
      setStarters(
        starters.includes(starter)
          ? starters.filter((one) => one !== starter)
          : [...starters, starter],
      ),
    reminderTime,
    setReminderTime,
    isLeaving,
    /** Skipping keeps what was chosen so far. */
    async leave() {
      setIsLeaving(true);
      const { ok } = await perform(leaveOnboarding, { starters, reminderTime });
      setIsLeaving(ok);
    },
  };
}
