import { create } from "zustand";

/** `stack` holds the ids of the open sheets and dialogs, the top one last. */
export const useOverlays = create(() => ({ stack: [], question: null }));

export const useHasOverlay = () => useOverlays(({ stack }) => stack.length > 0);

/** Returns the function that takes the overlay off again. */
export function stackOverlay(id) {
  useOverlays.setState(({ stack }) => ({ stack: [...stack, id] }));
  return () => useOverlays.setState(({ stack }) => ({ stack: stack.filter((one) => one !== id) }));
}

/**
 * Asks in a dialog, and resolves to whether the person agreed. `action` and `dismissal` are the
 * buttons' words, and `danger` marks what cannot be undone.
 */
export function confirm({ title, message, action, dismissal = "Cancel", danger = false }) {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(agreed) {
      useOverlays.setState({ question: null });
      resolve(agreed);
    }
    useOverlays.setState({ question: { title, message, action, dismissal, danger, answer } });
  });
}
