import { useDeferredValue } from "react";

export const useIsPastFirstFrame = () => useDeferredValue(true, false);

/** Mounts its children just after the first frame, so that what is in view appears sooner. */
export function BelowTheFold({ children }) {
  return useIsPastFirstFrame() ? children : null;
}
