import { PROBLEM_WORDS, returnedText } from "../../domain/backup/words";
import { counted } from "../../domain/text";
import { useRecoveryEnd } from "../../hooks/backup/useRecoveryEnd";
import { Button } from "../ui";
import { OldCopiesCard } from "./OldCopiesCard";
import { TransferCard } from "./TransferCard";

const UNDER_WAY = "You can leave this screen. If Dayhue is closed, it carries on next time.";
const FINISHED = "Your photos are on their own days.";

export function RecoveryProgress({ tally }) {
  const { total, waiting, lost, stillMissing, unsent, problem } = tally;
  const { isFromOwnBackup, stop, finish, removeOld } = useRecoveryEnd();
  const isFinished = waiting === 0;
  const missing = lost + (isFinished ? stillMissing : 0);
  const troubles = [
    missing > 0 && `${counted(missing, "photo is", "photos are")} missing from the backup.`,
    PROBLEM_WORDS[problem],
  ];

  return (
    <>
      <TransferCard
        title={returnedText(tally)}
        share={1 - waiting / total}
        isFinished={isFinished}
        status={isFinished ? FINISHED : UNDER_WAY}
        troubles={troubles.filter(Boolean)}
        hasFailed={problem !== null}
      />
      {isFinished && !isFromOwnBackup && <OldCopiesCard unsent={unsent} onRemove={removeOld} />}
      {isFinished ? (
        <Button
          kind="quiet"
          title={isFromOwnBackup ? "Done" : "Keep old copies"}
          onPress={finish}
        />
      ) : (
        <Button kind="quiet" title="Stop" onPress={stop} />
      )}
    </>
  );
}
