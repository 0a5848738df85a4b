import { useNavigation } from "expo-router";
import { useRef } from "react";
import { goBack } from "./navigation";

/** Goes back, unless the screen has gone already: after a second tap, or during a slow write. */
export function useClose() {
  const navigation = useNavigation();
  const isClosing = useRef(false);
  return function close() {
    if (isClosing.current || !navigation.isFocused()) return;
    isClosing.current = true;
    goBack();
  };
}
