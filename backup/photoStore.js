import { createQueue } from "../storage/queue";

const TIME_LIMIT = 60_000;

/**
 * Why a call failed. "refused" and "absent" concern the one photo. "unreachable", "busy", "full"
 * and "denied" would meet the next call too. `retryAfter` is the least wait, in milliseconds.
 */
export class PhotoStoreError extends Error {
  name = "PhotoStoreError";

  constructor(reason, { retryAfter = 0, cause } = {}) {
    super(`The photo store failed: ${reason}.`, { cause });
    this.reason = reason;
    this.retryAfter = retryAfter;
  }
}

/**
 * The interface through which photos reach a backup. An entry hands in the one that works, or
 * null where there is no backup. Every call takes the install's `{ installId, key }`, and fails
 * with a PhotoStoreError.
 *
 * - `upload({ photoId, entryDate, bytes })` resolves to `{ remoteKey }` once the copy is safe.
 * - `list({ after })` resolves to a page, `{ photos: [{ id, entryDate }], next }`. Its `next` is
 *   the following page's `after`, or null.
 * - `download({ photoId })` resolves to the bytes.
 * - `deletePhoto({ photoId })` removes one copy, and `deleteByPrefix()` all of the install's.
 *
 * A store's own functions also get a `signal`, which aborts when the call's time is up.
 */
export function definePhotoStore({ upload, list, download, deletePhoto, deleteByPrefix }) {
  // Changes go out one at a time, so a removal can never overtake an upload that is on its way.
  const enqueue = createQueue();
  const inTurn = (call) => (request) => enqueue(() => inTime(call)(request));

  return {
    upload: inTurn(upload),
    list: inTime(list),
    download: inTime(download),
    deletePhoto: inTurn(deletePhoto),
    deleteByPrefix: inTurn(deleteByPrefix),
  };
}

const inTime = (call) => async (request) => {
  const timeUp = new AbortController();
  const timer = setTimeout(() => timeUp.abort(), TIME_LIMIT);
  try {
    return await call({ ...request, signal: timeUp.signal });
  } catch (cause) {
    throw cause instanceof PhotoStoreError ? cause : new PhotoStoreError("unreachable", { cause });
  } finally {
    clearTimeout(timer);
  }
};
