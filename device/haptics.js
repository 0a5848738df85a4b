import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";

export const haptics = {
  /** A phone with no motor loses nothing, so a failure is let go. */
  tap: () => void impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
