import { PROBLEM_WORDS, backedUpText } from "../../domain/backup/words";
import { counted } from "../../domain/text";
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
      troubles={problems.map(
        ({ problem, count }) => `${counted(count, "photo")} failed. ${PROBLEM_WORDS[problem]}`,
      )}
    />
  );
}
