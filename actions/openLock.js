import { createStore } from "zustand/vanilla";
import { BLOCK_MS, MOST_TRIES, PICKER_GRACE_SEC, isGraceOver } from "../domain/lock";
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
    isPicking: false,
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

/** Runs `pick`, which opens one of the system's pickers. Choosing there is not leaving Dayhue. */
export function whilePicking({ lock }, pick) {
  lock.setState({ isPicking: true });
  return pick().finally(() => lock.setState({ isPicking: false }));
}

/** Locks on return from too long in the background. A system prompt is not the background. */
export function followAbsences({ ports: { clock, lifecycle }, settings, lock }) {
  const readClocks = () => ({ wall: clock.now().getTime(), steady: clock.elapsed() });
  let left = null;

  function look(appState) {
    const { lockEnabled, lockGraceSec } = settings.getState();
    const { isAway, isPicking } = lock.getState();
    // Android's picker sends the app straight to the background, and hides whether the person then
    // leaves, so its grace is longer but still ends. Leaving on iOS passes through "inactive" first.
    const graceSec = isPicking && !isAway ? PICKER_GRACE_SEC : lockGraceSec;
    if (appState === "background") left ??= { ...readClocks(), graceSec };
    if (appState !== "active") return lock.setState({ isAway: true });

    if (lockEnabled && left && isGraceOver(left, readClocks(), left.graceSec)) {
      lock.setState(({ lockings }) => ({ isLocked: true, lockings: lockings + 1 }));
    }
    left = null;
    // What was picked may take long to arrive, and leaving meanwhile is really leaving.
    lock.setState({ isAway: false, isPicking: false });
  }

  look(lifecycle.current());
  return lifecycle.subscribe(look);
}
