import { create } from "zustand";

/** The latest notice. The toast host draws it. */
export const useNotice = create(() => ({ notice: null }));

/** Says something in a toast. `action` is `{ label, onPress }`, such as Undo. */
export const announce = (message, action) => useNotice.setState({ notice: { message, action } });

/** Says that something went wrong. It stays longer. */
export const warn = (message, action) =>
  useNotice.setState({ notice: { message, action, isWarning: true } });
