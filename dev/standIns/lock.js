import { controls } from "../controls";

/** Answers every prompt at once, as the dev panel's biometrics and passcode say. */
export const biometrics = {
  enrolledName: async () => (controls.getState().biometrics === "none" ? null : "Face ID"),
  recognise: async () => controls.getState().biometrics === "match",
  confirmOwner: async () => controls.getState().passcode !== "mismatch",
};

/** A browser takes no preview. */
export const appSwitcher = { conceal: () => () => {} };
