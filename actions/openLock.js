import { createStore } from "zustand/vanilla";
import { triesState } from "../domain/lock";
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
