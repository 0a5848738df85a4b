/** The `{ installId, key }` of this phone's backup. */
export const OWN_BACKUP = "dayhue.backup";

/** The `{ installId, key }` of the backup that photos are coming back from. */
export const OLD_BACKUP = "dayhue.oldBackup";

/** A list of the backups that are still to be removed. It alone outlives Delete all data. */
export const REMOVAL_TICKETS = "dayhue.removalTickets";
