import { useState } from "react";
import { provePin, turnLockOff } from "../../actions/lock";
import { useJournal, useSetting } from "../../context/journal";
import { announce } from "../../context/toasts";
import { useBiometricsName } from "../../hooks/lock/useBiometricsName";
import { useClose } from "../../hooks/useClose";
import { useCurrentPin } from "../../hooks/lock/useCurrentPin";
import { useNewPin } from "../../hooks/lock/useNewPin";
import { Button, NotFoundPage, Page, PageHeader } from "../ui";
import { PinPad } from "./PinPad";
import { NEW_PIN } from "./PinRecovery";

/** Turns the lock on if it is off, and off if it is on. */
export function AppLockPage() {
  // As it was on opening, so that the page holds still while it leaves.
  const [wasOn] = useState(useSetting("lockEnabled"));
  const close = useClose();
  const newPin = useNewPin("Choose a PIN", close);
  const currentPin = useCurrentPin({
    hint: "This turns App Lock off.",
    action: turnLockOff,
    onDone: close,
  });
  return (
    <Page header={<PageHeader back title="App Lock" />}>
      <PinPad {...(wasOn ? currentPin : newPin)} />
    </Page>
  );
}

export function ChangePinPage() {
  const { biometrics } = useJournal().ports;
  const biometricsName = useBiometricsName();
  const [isOwner, setIsOwner] = useState(false);
  const close = useClose();
  const newPin = useNewPin(NEW_PIN, () => {
    close();
    announce("Your PIN is changed.");
  });
  const currentPin = useCurrentPin({
    hint: "First, the one you use now.",
    action: provePin,
    onDone: () => setIsOwner(true),
  });

  if (!useSetting("lockEnabled")) return <NotFoundPage />;
  return (
    <Page header={<PageHeader back title="Change PIN" />}>
      <PinPad {...(isOwner ? newPin : currentPin)}>
        {!isOwner && biometricsName && (
          <Button
            kind="quiet"
            title={`Forgot it? Use ${biometricsName}`}
            onPress={() => biometrics.recognise(NEW_PIN).then(setIsOwner)}
          />
        )}
      </PinPad>
    </Page>
  );
}
