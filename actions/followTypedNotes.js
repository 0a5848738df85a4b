import { storeNote, typedNotesOf } from "./notes";

// Counted from the first key that is not stored, so that typing on never puts the write off.
const STORE_AFTER_MS = 250;
const RETRY_AFTER_MS = 2000;

/** The follower that stores typed text: soon, at once when the app is left, and again if it fails. */
export function followTypedNotes(journal) {
  const notes = typedNotesOf(journal);
  const { lifecycle } = journal.ports;
  let timer = null;

  function stopTimer() {
    clearTimeout(timer);
    timer = null;
  }

  function storeAll() {
    stopTimer();
    // A failure is marked on its note, which shows it on screen and plans the next try.
    return Promise.allSettled(
      Object.keys(notes.getState()).map((date) => storeNote(journal, date)),
    );
  }

  function plan(state) {
    const waiting = Object.values(state).filter(({ isStored }) => !isStored);
    if (waiting.length === 0) return stopTimer();
    const isRetry = waiting.every(({ hasFailed }) => hasFailed);
    // The last key can arrive after the app was left, when a phone runs no more timers.
    if (!isRetry && lifecycle.current() === "background") return storeAll();
    timer ??= setTimeout(storeAll, isRetry ? RETRY_AFTER_MS : STORE_AFTER_MS);
  }

  const stops = [notes.subscribe(plan), lifecycle.subscribe(storeAll)];
  return () => {
    stops.forEach((stop) => stop());
    return storeAll();
  };
}
