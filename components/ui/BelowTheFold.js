import { useDeferredValue } from "react";

/** Mounts its children just after the first frame, so that what is in view appears sooner. */
export function BelowTheFold({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
