import { useEffect, useState } from "react";
import { readOwnInstall } from "../backup/installs";
import { usePorts, useSetting } from "../context/journal";

/** Whether this phone may ever have uploaded a photo. If that cannot be read, it may. */
export function useMayHaveBackup() {
  const ports = usePorts();
  const installId = useSetting("installId");
  const [mayHave, setMayHave] = useState(false);

  useEffect(() => {
    readOwnInstall(ports, installId)
      .then(Boolean, () => true)
      .then(setMayHave);
  }, [ports, installId]);
  return mayHave;
}
