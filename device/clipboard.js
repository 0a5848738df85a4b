import { setStringAsync } from "expo-clipboard";

export const clipboard = {
  /** Resolves to whether the text was copied. */
  copy: (text) => setStringAsync(text),
};
