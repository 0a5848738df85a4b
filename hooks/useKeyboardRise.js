import { useEffect, useEffectEvent } from "react";
import { Keyboard } from "react-native";

/** Calls `onRise` each time the keyboard has come up. */
export function useKeyboardRise(onRise) {
  const tell = useEffectEvent(onRise);
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () => tell());
    return () => subscription.remove();
  }, []);
}
