import { MOST_TRIES, TOO_MANY_TRIES, requirePin, triesState } from "../domain/lock";
import { Refusal } from "../domain/refusal";
import { counted } from "../domain/text";
import { isStoredPin, removePin, storePin, writeLockNote, writeWrongTries } from "../storage/lock";

/** Sets the PIN, or replaces it, and turns the lock on. */
export async function choosePin(journal, pin) {
  requirePin(pin);
  await storePin(journal.ports, pin);
  await forgiveTries(journal);
  await switchLock(journal, true);
  journal.lock.setState({ hasPin: true, isLocked: false });
}

export async function turnLockOff(journal, pin) {
  await provePin(journal, pin);
  await switchLock(journal, false);
  journal.lock.setState({ hasPin: false, isLocked: false });
  await removePin(journal.ports);
}

export async function unlockWithPin(journal, pin) {
  await provePin(journal, pin);
  journal.lock.setState({ isLocked: false });
}

export async function unlockWithBiometrics(journal) {
  if (secondsBlocked(journal) > 0) return;
  if (!(await journal.ports.biometrics.recognise("Unlock Dayhue"))) return;
  journal.lock.setState({ isLocked: false });
  await forgiveTries(journal);
}

/** Refuses any PIN but the right one, and that too while entry is blocked. */
export function provePin(journal, pin) {
  const { ports, lock } = journal;
  return lock.enqueue(async () => {
    if (secondsBlocked(journal) > 0) throw new Refusal(TOO_MANY_TRIES);
    // A try is counted before it is judged, so that closing the app in between gains nothing.
    const tries = (lock.getState().wrongTries % MOST_TRIES) + 1;
    await writeWrongTries(ports, tries);
    if (await isStoredPin(ports, pin)) return forgiveTries(journal);

    lock.setState(triesState(ports.clock, tries));
    if (tries === MOST_TRIES) throw new Refusal(TOO_MANY_TRIES);
    throw new Refusal(`Wrong PIN. ${counted(MOST_TRIES - tries, "try", "tries")} left.`);
  });
}

export function secondsBlocked({ ports, lock }) {
  const { blockedUntil } = lock.getState();
  if (blockedUntil === null) return 0;
  return Math.max(0, Math.ceil((blockedUntil - ports.clock.elapsed()) / 1000));
}

export async function forgiveTries({ ports, lock }) {
  lock.setState(triesState(ports.clock, 0));
  await writeWrongTries(ports, 0);
}

/** One transaction, so that the note is taken back if the setting cannot be stored. */
const switchLock = ({ database, settings }, lockEnabled) =>
  database.write(async (tx) => {
    await writeLockNote(tx, lockEnabled);
    await settings.update({ lockEnabled });
  });
