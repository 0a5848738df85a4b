import { OLD_BACKUP, OWN_BACKUP } from "./backupSecrets";

/** The journal's secrets. Secure storage cannot be listed, so deleting all data goes by this. */
export const SECRET_NAMES = {
  pin: "dayhue.pin",
  ownBackup: OWN_BACKUP,
  oldBackup: OLD_BACKUP,
};
