import { useEffect } from "react";
import { useOverlays } from "../../context/overlays";
import { Dialog } from "../ui";

/** Draws the question that `confirm` asks. */
export function QuestionHost() {
  const question = useOverlays((overlays) => overlays.question);
  // A question belongs to the journal that raised it, and must not outlive an erase.
  useEffect(() => () => useOverlays.getState().question?.answer(false), []);
  if (!question) return null;

  const { title, message, action, dismissal, danger, answer } = question;
  return (
    <Dialog
      title={title}
      message={message}
      dismissal={dismissal}
      action={{ title: action, kind: danger ? "danger" : "main", onPress: () => answer(true) }}
      onClose={() => answer(false)}
    />
  );
}
