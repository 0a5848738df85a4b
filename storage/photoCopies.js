// What the backup holds, or may hold, of the journal's photos.

export const IS_UNSENT = "backupState <> 'uploaded' AND NOT missing";
const IS_QUEUED = "backupState IN ('pending', 'failed') AND NOT missing";

/**
 * Of the `total` photos on this phone, how many are `uploaded`; how many `copies` there may be;
 * and the failed ones by cause, as `problems: [{ problem, count }]`.
 */
export const backupTallyQuery = {
  key: "backup tally",
  tables: ["photos", "photoCopies"],
  read: async (db) => ({
    ...(await db.first(
      `SELECT count(*) AS total, count(*) FILTER (WHERE backupState = 'uploaded') AS uploaded,
         (SELECT count(*) FROM photoCopies) AS copies
       FROM photos WHERE NOT missing`,
    )),
    problems: await db.all(
      `SELECT problem, count(*) AS count FROM photoCopies JOIN photos ON id = photoId
       WHERE problem IS NOT NULL AND backupState = 'failed' GROUP BY problem`,
    ),
  }),
};

/** Queues every photo that has no copy, whatever its record says: it may be another phone's. */
export const queuePhotos = (tx) =>
  setStates(
    tx,
    "pending",
    `NOT missing AND (backupState = 'none' OR id NOT IN (SELECT photoId FROM photoCopies))`,
  );

export const requeueFailedPhotos = (tx) => setStates(tx, "pending", "backupState = 'failed'");

export const unqueuePhotos = (tx) => setStates(tx, "none", "backupState <> 'uploaded'");

export async function forgetAllCopies(tx) {
  await tx.run("DELETE FROM photoCopies");
  await setStates(tx, "none", "true");
  tx.touch("photoCopies");
}

async function setStates(tx, state, condition) {
  const { changes } = await tx.run(
    `UPDATE photos SET backupState = ?1, remoteKey = NULL WHERE backupState <> ?1 AND ${condition}`,
    [state],
  );
  if (changes > 0) tx.touch("photos");
}

/** Newest first, but each failure sends a photo further back, so that it holds up no other. */
export const readQueuedPhotos = (db) =>
  db.all(
    `SELECT id, entryDate, localUri, backupState FROM photos LEFT JOIN photoCopies ON photoId = id
     WHERE ${IS_QUEUED} ORDER BY coalesce(failures, 0), entryDate DESC`,
  );

/** Notes that a copy may soon exist. False if the photo has left the queue since it was read. */
export async function beginUpload(tx, { id }) {
  if (!(await tx.first(`SELECT 1 FROM photos WHERE id = ? AND ${IS_QUEUED}`, [id]))) return false;
  await tx.run("INSERT INTO photoCopies (photoId) VALUES (?) ON CONFLICT DO NOTHING", [id]);
  tx.touch("photoCopies");
  return true;
}

/** Changes nothing if all copies were given up while this one was on its way. */
export async function markUploaded(tx, { id, entryDate }, remoteKey) {
  const { changes } = await tx.run("UPDATE photoCopies SET problem = NULL WHERE photoId = ?", [id]);
  if (changes === 0) return;
  await tx.run("UPDATE photos SET backupState = 'uploaded', remoteKey = ? WHERE id = ?", [
    remoteKey,
    id,
  ]);
  tx.touch("photos", entryDate);
}

export async function markFailed(tx, { id, entryDate }, problem) {
  await tx.run("UPDATE photoCopies SET failures = failures + 1, problem = ? WHERE photoId = ?", [
    problem,
    id,
  ]);
  await tx.run(`UPDATE photos SET backupState = 'failed' WHERE id = ? AND ${IS_QUEUED}`, [id]);
  tx.touch("photos", entryDate);
}

/** The ids of deleted photos whose copies are still to be removed. */
export const readUnwantedCopies = (db) =>
  db.json(
    "SELECT json_group_array(photoId) FROM photoCopies WHERE photoId NOT IN (SELECT id FROM photos)",
  );

export async function forgetCopy(tx, photoId) {
  await tx.run("DELETE FROM photoCopies WHERE photoId = ?", [photoId]);
  tx.touch("photoCopies");
}
