import { persist } from "zustand/middleware";
import { createStore } from "zustand/vanilla";

/** The state of the pretend phone. Each control is a list of its choices, the usual one first. */
export const CONTROLS = {
  network: ["online", "offline"],
  disk: ["ok", "full", "unreadable"],
  camera: ["granted", "denied"],
  library: ["granted", "denied"],
  location: ["granted", "denied", "no fix"],
  notifications: ["granted", "denied"],
  biometrics: ["none", "match", "mismatch"],
  passcode: ["match", "mismatch", "none"],
  backup: ["ok", "slow", "offline", "refuse"],
};

const usual = () =>
  Object.fromEntries(Object.entries(CONTROLS).map(([name, choices]) => [name, choices[0]]));

/** The browser's stand-ins read this store, and it lasts over a reload. */
export const controls = createStore(persist(usual, { name: "dev.controls" }));
