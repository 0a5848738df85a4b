import { deleteItemAsync, getItemAsync, setItemAsync } from "expo-secure-store";

export const secrets = {
  /** Resolves to null when there is none. */
  get: (name) => getItemAsync(name),
  set: (name, value) => setItemAsync(name, value),
  remove: (name) => deleteItemAsync(name),
};
