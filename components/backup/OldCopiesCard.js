import { counted } from "../../domain/text";
import { useBackup } from "../../hooks/backup/useBackup";
import { Button, Card, Heading, Text } from "../ui";
import { RecoveryCodeDialog } from "./RecoveryCodeDialog";

/** The old phone's copies can go, but only once this phone has made its own. */
export function OldCopiesCard({ unsent, onRemove }) {
  const { isOn, code, hideCode, turn } = useBackup();

  return (
    <Card>
      <Heading title="The old copies" />
      <Text tone="second">{adviceOf(isOn, unsent)}</Text>
      {!isOn && <Button title="Turn on photo backup" onPress={() => turn(true)} />}
      {isOn && unsent === 0 && <Button title="Remove old copies" onPress={onRemove} />}
      {code && <RecoveryCodeDialog code={code} onClose={hideCode} />}
    </Card>
  );
}

function adviceOf(isOn, unsent) {
  if (!isOn) {
    return "They belong to your old phone, and go if its data is deleted. Give this phone a backup of its own.";
  }
  if (unsent === 0)
    return "This phone’s own backup now holds the photos, so the old copies can go.";
  return `This phone has ${counted(unsent, "photo")} still to back up. Then the old copies can go.`;
}
