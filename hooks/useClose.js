import { router, useNavigation } from "expo-router";
import { useCallback } from "react";

/** Goes back, unless the screen has gone already: after a second tap, or during a slow write. */
export function useClose() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    // `router.back` waits for the next render, and until then the screen still has the focus.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace("/");
  }, [navigation]);
}
