import { backedUpText, failedText } from "../../domain/backup/words";
import { TransferCard } from "./TransferCard";

export function BackupProgress({ tally }) {
  const { total, uploaded, problems } = tally;
  const isFinished = uploaded === total;
  return (
    <TransferCard
      title={backedUpText(tally)}
      share={total && uploaded / total}
      isFinished={isFinished}
      hasFailed={problems.length > 0}
      status={
        isFinished ? "New photos are copied as you add them." : "Copying while Dayhue is open."
      }
      troubles={problems.map(failedText)}
    />
  );
}
