// The photos of the backup that a recovery code opened.
import { IS_UNSENT } from "./photoCopies";
import { upsertRows } from "./sql";

const COPIES = { table: "photoRecovery", key: ["copyId"], columns: ["copyId", "entryDate"] };
const MARKED_COPIES = { ...COPIES, columns: [...COPIES.columns, "state", "photoId", "problem"] };

/**
 * The `total` copies by state; the `problem` that holds them up, if any; how many returned photos
 * are `unsent` to this phone's own backup; and how many of the journal's are `stillMissing` besides.
 */
export const recoveryTallyQuery = {
  key: "recovery tally",
  tables: ["photoRecovery", "photos"],
  read: (db) =>
    db.first(
      `SELECT count(*) AS total,
         count(*) FILTER (WHERE state = 'waiting') AS waiting,
         count(*) FILTER (WHERE state = 'returned') AS returned,
         count(*) FILTER (WHERE state = 'lost') AS lost,
         max(problem) FILTER (WHERE state = 'waiting') AS problem,
         count(*) FILTER (WHERE state = 'returned' AND ${IS_UNSENT}) AS unsent,
         (SELECT count(*) FROM photos WHERE missing) - count(*) FILTER (WHERE missing)
           AS stillMissing
       FROM photoRecovery LEFT JOIN photos ON id = photoId`,
    ),
};

/** Takes `[{ copyId, entryDate }]`. Those that are known already keep their state. */
export async function expectCopies(tx, copies) {
  await upsertRows(tx, COPIES, copies);
  tx.touch("photoRecovery");
}

/** Oldest day first. */
export const readWaitingCopies = (db) =>
  db.all("SELECT copyId, entryDate FROM photoRecovery WHERE state = 'waiting' ORDER BY entryDate");

/** False if they are no longer awaited, as when the person has stopped the recovery. */
export async function markCopies(tx, copies) {
  const sql = "SELECT 1 FROM photoRecovery WHERE copyId = ?";
  if (!(await tx.first(sql, [copies[0].copyId]))) return false;
  await upsertRows(tx, MARKED_COPIES, copies);
  tx.touch("photoRecovery");
  return true;
}

export async function forgetRecovery(tx) {
  await tx.run("DELETE FROM photoRecovery");
  tx.touch("photoRecovery");
}
