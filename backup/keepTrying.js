import { retryDelay } from "../domain/backup/backoff";

const TRY_NOW = "backupTries";

/** Ends the wait of all the work that `keepTrying` holds, once this transaction commits. */
export const askToTryNow = (tx) => tx.touch(TRY_NOW);

/**
 * Runs `work` whenever there is a connection: at once, and again when one of `tables` changes.
 * Returns the function that stops it.
 *
 * `work({ isRetry, mayGoOn, onProgress })` resolves to whether it left something that failed, which
 * a later run with `isRetry` should take up. If it throws, nothing runs until that retry is due.
 * The waits grow only while there is no progress: a long transfer is often cut by the phone's sleep.
 */
export function keepTrying({ database, ports: { lifecycle, network } }, tables, work) {
  let timer = null;
  let failures = 0;
  let heldBy = null;
  let isRetryDue = true;
  let isWanted = false;
  let isRunning = false;
  let isStopped = false;

  const mayGoOn = async () => (await network.isOnline()) && !isStopped;

  async function run() {
    isWanted = true;
    if (isRunning) return;
    isRunning = true;
    while (isWanted && (isRetryDue || !heldBy)) {
      isWanted = false;
      await runOnce().catch((error) => {
        heldBy = error;
        retryLater(error.retryAfter);
      });
    }
    isRunning = false;
  }

  async function runOnce() {
    if (!(await mayGoOn())) return;
    const isRetry = isRetryDue;
    isRetryDue = false;
    heldBy = null;
    const hasFailures = await work({ isRetry, mayGoOn, onProgress: () => (failures = 0) });
    if (timer !== null) return;
    if (hasFailures) retryLater();
    else failures = 0;
  }

  function retryLater(atLeast = 0) {
    clearTimeout(timer);
    if (!isStopped) timer = setTimeout(retry, Math.max(retryDelay(++failures), atLeast));
  }

  function retry() {
    clearTimeout(timer);
    timer = null;
    isRetryDue = true;
    run();
  }

  function startAfresh() {
    failures = 0;
    retry();
  }

  const stops = [
    database.onChange((change) => {
      if (change.some(({ table }) => table === TRY_NOW)) startAfresh();
      else if (change.some(({ table }) => tables.includes(table))) run();
    }),
    // A new connection is a new chance, unless the server itself asked for the wait.
    network.subscribe((isOnline) => isOnline && (heldBy?.retryAfter ? run() : startAfresh())),
    // A connection that came back while the app slept may not have been reported.
    lifecycle.subscribe((state) => state === "active" && run()),
  ];
  run();

  return () => {
    isStopped = true;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
