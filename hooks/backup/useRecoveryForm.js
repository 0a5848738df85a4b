import { useState } from "react";
import { startRecovery } from "../../actions/photoRecovery";
import { useJournal } from "../../context/journal";
import { useLeaveGuard } from "../useLeaveGuard";
import { useOneAtATime } from "../useOneAtATime";
import { failureText } from "../usePerform";

export function useRecoveryForm() {
  const journal = useJournal();
  const alone = useOneAtATime();
  const [{ code, error, isChecking }, setForm] = useState({ code: "" });
  useLeaveGuard(code.trim() !== "");

  async function submit() {
    setForm({ code, isChecking: true });
    // On success the form gives way to the progress.
    await startRecovery(journal, code).catch((cause) =>
      setForm({ code, error: failureText(cause) }),
    );
  }

  return {
    field: {
      value: code,
      error,
      editable: !isChecking,
      onChange: (text) => setForm({ code: text }),
    },
    isChecking,
    submit: () => alone(submit),
  };
}
