import { useEffect, useState } from "react";
import { usePorts } from "../../context/journal";
import { useLock } from "../../context/lock";

/** "Face ID" or the like; null while none is enrolled, which may change while the person is away. */
export function useBiometricsName() {
  const { biometrics } = usePorts();
  const isAway = useLock("isAway");
  const [name, setName] = useState(null);
  useEffect(() => {
    if (!isAway) biometrics.enrolledName().then(setName);
  }, [biometrics, isAway]);
  return name;
}
