import { useEffect, useRef, useState } from "react";
import { unlockWithBiometrics, unlockWithPin } from "../../actions/lock";
import { useJournal } from "../../context/journal";
import { useLock } from "../../context/lock";
import { useBackButton } from "../../hooks/useBackButton";
import { usePerform } from "../../hooks/usePerform";
import { useSecondsBlocked } from "../../hooks/lock/useSecondsBlocked";
import { Button, Page } from "../ui";
import { BiometricsKey } from "./Keypad";
import { PinPad } from "./PinPad";
import { PinRecovery } from "./PinRecovery";

export function LockScreen() {
  const journal = useJournal();
  const perform = usePerform();
  const hasPin = useLock("hasPin");
  const isAway = useLock("isAway");
  const secondsBlocked = useSecondsBlocked();
  const [hasForgotten, setHasForgotten] = useState(false);
  const hasPrompted = useRef(false);

  // Once only: the prompt itself takes the app away and brings it back.
  useEffect(() => {
    if (isAway || !hasPin || hasPrompted.current) return;
    hasPrompted.current = true;
    perform(unlockWithBiometrics);
  }, [isAway, hasPin, perform]);

  const showPad = () => setHasForgotten(false);
  useBackButton(hasForgotten ? showPad : journal.ports.backButton.leaveApp);

  if (hasForgotten || !hasPin) return <PinRecovery onBack={showPad} />;
  return (
    <Page>
      <PinPad
        isLockScreen
        title="Enter your PIN"
        hint="Dayhue is locked."
        secondsBlocked={secondsBlocked}
        cornerKey={
          <BiometricsKey
            disabled={secondsBlocked > 0}
            onPress={() => perform(unlockWithBiometrics)}
          />
        }
        onPin={(pin) => unlockWithPin(journal, pin)}
      >
        <Button kind="quiet" title="Forgot your PIN?" onPress={() => setHasForgotten(true)} />
      </PinPad>
    </Page>
  );
}
