import { useEffect, useEffectEvent } from "react";
import { usePorts } from "../context/journal";

/** Takes Android's Back from whatever had it, for as long as the component is mounted. */
export function useBackButton(onBack) {
  const { backButton } = usePorts();
  const goBack = useEffectEvent(onBack);
  useEffect(() => backButton.take(() => goBack()), [backButton]);
}
