import { AccessibilityInfo } from "react-native";

// A screen reader will not go to a view that is still sliding in, or still covered.
const UNTIL_IN_VIEW = 300;

/** Where the screen reader is. */
export const focus = {
  moveTo(view) {
    setTimeout(() => {
      if (view?.isConnected) AccessibilityInfo.sendAccessibilityEvent(view, "focus");
    }, UNTIL_IN_VIEW);
  },
};
