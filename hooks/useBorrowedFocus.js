import { useEffect, useRef } from "react";
import { usePorts } from "../context/journal";

// A phone does not tell where its screen reader is, but it is on whatever was last pressed.
let lastPressed = null;

export function notePress(view) {
  lastPressed = view;
}

/** The ref of a view that takes the focus when it mounts, and gives it back when it goes. */
export function useBorrowedFocus() {
  const { focus } = usePorts();
  const view = useRef(null);
  useEffect(() => {
    const opener = lastPressed;
    focus.moveTo(view.current);
    return () => focus.moveTo(opener);
  }, [focus]);
  return view;
}
