/** The journal's secrets. Secure storage cannot be listed, so deleting all data goes by this. */
export const SECRET_NAMES = {
  pin: "dayhue.pin",
};
