import { CryptoDigestAlgorithm, digest, getRandomValues, randomUUID } from "expo-crypto";

const toHex = (bytes) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0")).join("");

export const crypto = {
  newId: () => randomUUID(),
  randomHex: (byteCount) => toHex(getRandomValues(new Uint8Array(byteCount))),
  sha256: async (bytes) => toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes))),
};
