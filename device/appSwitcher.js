import { allowScreenCaptureAsync, preventScreenCaptureAsync } from "expo-screen-capture";
import { Platform } from "react-native";

export const appSwitcher = {
  /**
   * Android takes its preview before a cover can be drawn, so there the window is marked secure
   * until the returned function is called. Both calls fail only when no window is left to mark.
   */
  conceal() {
    if (Platform.OS !== "android") return () => {};
    preventScreenCaptureAsync().catch(() => {});
    return () => void allowScreenCaptureAsync().catch(() => {});
  },
};
