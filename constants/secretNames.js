/** The journal's secrets. Secure storage cannot be listed, so deleting all data goes by this. */
export const SECRET_NAMES = {
  pin: "dayhue.pin",
  /** What opens this phone's photo backup, and the one that photos are coming back from. */
  ownBackup: "dayhue.backup",
  oldBackup: "dayhue.oldBackup",
};
