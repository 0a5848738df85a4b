import { useEffect, useState } from "react";
import { ownInstallOf } from "../../backup/installs";
import { useJournal } from "../../context/journal";

/** Whether this phone may ever have uploaded a photo. If that cannot be read, it may. */
export function useMayHaveBackup() {
  const journal = useJournal();
  const [mayHave, setMayHave] = useState(false);

  useEffect(() => {
    ownInstallOf(journal)
      .then(Boolean, () => true)
      .then(setMayHave);
  }, [journal]);
  return mayHave;
}
