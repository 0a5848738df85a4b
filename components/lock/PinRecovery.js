import KeyRound from "lucide-react-native/icons/key-round";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { usePorts } from "../../context/journal";
import { useLock } from "../../context/lock";
import { useBiometricsName } from "../../hooks/lock/useBiometricsName";
import { useNewPin } from "../../hooks/lock/useNewPin";
import { EraseConfirmation } from "../data";
import { Button, EmptyNotice, Page, PageHeader, Text } from "../ui";
import { PinPad } from "./PinPad";

export const NEW_PIN = "Choose a new PIN";
const ERASE = "Erase the journal";

/** The ways out when the PIN is forgotten, or did not come along to this phone. */
export function PinRecovery({ onBack }) {
  const hasPin = useLock("hasPin");
  const newPin = useNewPin(NEW_PIN);
  const [step, setStep] = useState("choice");
  const title = hasPin ? "Forgotten PIN" : "Dayhue is locked";
  const header = (
    <PageHeader
      back={hasPin || step !== "choice"}
      title={step === "erase" ? ERASE : title}
      onBack={step === "choice" ? onBack : () => setStep("choice")}
    />
  );

  return (
    <Page header={header}>
      {step === "choice" && <WaysOut hasPin={hasPin} onProved={setStep} />}
      {step === "newPin" && <PinPad {...newPin} />}
      {step === "erase" && (
        <>
          <Text tone="second">
            Everything in this journal will be deleted, with any photos that were backed up. This
            cannot be undone.
          </Text>
          <EraseConfirmation />
        </>
      )}
    </Page>
  );
}

function WaysOut({ hasPin, onProved }) {
  const { recognise, confirmOwner } = usePorts().biometrics;
  const biometricsName = useBiometricsName();
  const [hasFailed, setHasFailed] = useState(false);

  const behind = (prove, step) => async () => {
    const isOwner = await prove("Confirm that it’s you");
    setHasFailed(!isOwner);
    if (isOwner) onProved(step);
  };

  return (
    <>
      {hasFailed && (
        <Text tone="danger" role="alert" aria-live="polite">
          Your phone could not confirm that it’s you.
        </Text>
      )}
      {!hasPin && (
        <EmptyNotice
          icon={KeyRound}
          title={NEW_PIN}
          message="Your journal is here, but its PIN did not come with it. Unlock as you unlock this phone, then choose another."
        >
          <Button title="Continue" onPress={behind(confirmOwner, "newPin")} />
        </EmptyNotice>
      )}
      {hasPin && biometricsName && (
        <EmptyNotice
          icon={KeyRound}
          title={NEW_PIN}
          message="Show that it’s you, and your journal stays just as it is."
        >
          <Button title={`Use ${biometricsName}`} onPress={behind(recognise, "newPin")} />
        </EmptyNotice>
      )}
      {hasPin && (
        <EmptyNotice
          icon={Trash}
          title="Start again"
          message="Nobody can look up your PIN. You can erase this journal and begin a new one, or restore an export afterwards."
        >
          <Button kind="second" title={ERASE} onPress={behind(confirmOwner, "erase")} />
        </EmptyNotice>
      )}
    </>
  );
}
