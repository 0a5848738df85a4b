import { useEffect, useState } from "react";
import { usePorts } from "../../context/journal";

/** True until the phone says otherwise. */
export function useIsOnline() {
  const { network } = usePorts();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => {
    network.isOnline().then(setIsOnline);
    return network.subscribe(setIsOnline);
  }, [network]);
  return isOnline;
}
