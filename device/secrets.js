import {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from "expo-secure-store";

export const secrets = {
  /** Resolves to null when there is none. */
  get: (name) => getItemAsync(name),
  /** iOS takes a secret along to a new phone unless it `staysOnPhone`. Android takes none. */
  set: (name, value, { staysOnPhone } = {}) =>
    setItemAsync(
      name,
      value,
      staysOnPhone ? { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY } : {},
    ),
  remove: (name) => deleteItemAsync(name),
};
