import { useState } from "react";
import { usePorts } from "../../context/journal";
import { PIN_LENGTH } from "../../domain/lock";
import { failureText } from "../usePerform";

/** The digits on a PIN pad. The last one hands them to `onPin`, whose refusal becomes `problem`. */
export function usePinEntry(onPin) {
  const { haptics } = usePorts();
  const [digits, setDigits] = useState("");
  const [isJudging, setIsJudging] = useState(false);
  const [problem, setProblem] = useState(null);

  async function type(text) {
    const typed = text.replace(/\D/g, "");
    haptics.tap();
    setProblem(null);
    // The pad is free again at once, so that a quick thumb loses no digit.
    setDigits(typed.length < PIN_LENGTH ? typed : "");
    if (typed.length < PIN_LENGTH) return;

    setIsJudging(true);
    await onPin(typed).catch((error) => setProblem(failureText(error)));
    setIsJudging(false);
  }

  return { digits, type, problem, filled: isJudging && !digits ? PIN_LENGTH : digits.length };
}
