import { BackHandler } from "react-native";

/** Android's Back. The latest taker gets it, until it calls the function that `take` returns. */
export const backButton = {
  take(handle) {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  },
  leaveApp: () => BackHandler.exitApp(),
};
