import { AppState } from "react-native";

/** Whether the app is "active", "inactive" (under the app switcher or a prompt) or "background". */
export const lifecycle = {
  current: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener("change", listener);
    return () => subscription.remove();
  },
};
