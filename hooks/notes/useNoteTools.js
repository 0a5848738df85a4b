import { useCallback, useRef, useState } from "react";
import { shallow } from "zustand/shallow";
import { addPrompt } from "../../actions/notes";
import { usePerform } from "../usePerform";

/** What joins a note's surface to its formatting bar and its prompts. */
export function useNoteTools(date, { startsFocused = false } = {}) {
  const perform = usePerform();
  const editorRef = useRef(null);
  const [active, setActive] = useState([]);
  const [focusTurn, setFocusTurn] = useState(startsFocused ? 1 : 0);

  // pell reports after every key, with sizes and colours among the names.
  function onFormats(report) {
    const names = report.filter((item) => typeof item === "string");
    setActive((before) => (shallow(before, names) ? before : names));
  }

  const insertPrompt = useCallback(
    (prompt) => perform(addPrompt, date, prompt, () => setFocusTurn((turn) => turn + 1)),
    [perform, date],
  );

  return {
    bar: { editorRef, active },
    surface: { date, editorRef, focusTurn, onFormats },
    insertPrompt,
  };
}
