import { useState } from "react";
import { DueDaysSheet } from "./DueDaysSheet";

/** `open` shows the days behind a consistency figure, in a `sheet` that the caller draws. */
export function useDueDays(histories, range) {
  const [isOpen, setIsOpen] = useState(false);
  return {
    open: () => setIsOpen(true),
    sheet: isOpen && (
      <DueDaysSheet histories={histories} range={range} onClose={() => setIsOpen(false)} />
    ),
  };
}
