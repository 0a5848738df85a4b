import { percentOf } from "../../domain/figures";
import { Button, Card, Heading, Meter } from "../ui";

/** The `progress` of long work, and the way to call it off. */
export function ProgressCard({ progress: { stage, share }, onCancel }) {
  return (
    <Card>
      <Heading title={`${stage}…`} aside={`${percentOf(share, 1)}%`} />
      <Meter label={stage} share={share} />
      <Button kind="second" title="Cancel" onPress={onCancel} />
    </Card>
  );
}
