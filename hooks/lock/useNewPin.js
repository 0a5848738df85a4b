import { useState } from "react";
import { choosePin } from "../../actions/lock";
import { useJournal } from "../../context/journal";
import { Refusal } from "../../domain/refusal";
import { useBiometricsName } from "./useBiometricsName";

/** The props of a PIN pad on which a new PIN is typed twice, and then set. */
export function useNewPin(title, onSet) {
  const journal = useJournal();
  const biometricsName = useBiometricsName();
  const [first, setFirst] = useState(null);

  return {
    title: first ? "Type it once more" : title,
    hint: first ? "The same four digits again." : "Four digits that you will remember.",
    note: biometricsName
      ? `If you forget it, ${biometricsName} can let you choose a new one. Failing that, the only way out is to erase your journal.`
      : "If you forget it, the only way out is to erase your journal, unless this phone knows your face or fingerprint.",
    async onPin(pin) {
      if (!first) return setFirst(pin);
      if (pin !== first) {
        setFirst(null);
        throw new Refusal("Those didn’t match. Start again.");
      }
      await choosePin(journal, pin);
      onSet?.();
    },
  };
}
