import { useRef } from "react";

/** `alone(job)` runs the job unless another is still running, so a double tap acts once. */
export function useOneAtATime() {
  const isBusy = useRef(false);
  return async function alone(job) {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await job();
    } finally {
      isBusy.current = false;
    }
  };
}
