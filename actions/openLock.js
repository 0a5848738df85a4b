import { createStore } from "zustand/vanilla";
import { BLOCK_MS, MOST_TRIES, isGraceOver } from "../domain/lock";
import { hasStoredPin, readLockNote, readWrongTries, removePin } from "../storage/lock";
import { createQueue } from "../storage/queue";

/** The lock's state as a store. If any of it cannot be read, the journal does not open. */
export async function openLock({ ports, database, settings }) {
  const { lockEnabled, onboarded } = settings.getState();
  const isOn = lockEnabled || (await database.read(readLockNote));
  if (isOn && !lockEnabled) await settings.update({ lockEnabled: true });
  // On iOS the keychain outlives the app, so a fresh install may find an old PIN.
  if (!isOn && !onboarded) await removePin(ports);

  const state = {
    isLocked: isOn,
    /** Grows each time the journal locks, which ends whatever was begun on the lock screen. */
    lockings: 0,
    isAway: false,
    hasPin: isOn && (await hasStoredPin(ports)),
    ...triesState(ports.clock, isOn ? await readWrongTries(ports) : 0),
  };
  return { ...createStore(() => state), enqueue: createQueue() };
}

/** A block runs on the steady clock, which no setting moves. A restart begins it again. */
export const triesState = (clock, wrongTries) => ({
  wrongTries,
  blockedUntil: wrongTries >= MOST_TRIES ? clock.elapsed() + BLOCK_MS : null,
});

/** Locks on return from too long in the background. A system prompt is not the background. */
export function followAbsences({ ports: { clock, lifecycle }, settings, lock }) {
  const readClocks = () => ({ wall: clock.now().getTime(), steady: clock.elapsed() });
  let left = null;

  function look(appState) {
    if (appState === "background") left ??= readClocks();
    if (appState !== "active") return lock.setState({ isAway: true });

    const { lockEnabled, lockGraceSec } = settings.getState();
    if (lockEnabled && left && isGraceOver(left, readClocks(), lockGraceSec)) {
      lock.setState(({ lockings }) => ({ isLocked: true, lockings: lockings + 1 }));
    }
    left = null;
    lock.setState({ isAway: false });
  }

  look(lifecycle.current());
  return lifecycle.subscribe(look);
}
