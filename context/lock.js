import { useStore } from "zustand";
import { useJournal } from "./journal";

/** One field of the lock's state, such as "isLocked". */
export const useLock = (name) => useStore(useJournal().lock, (lock) => lock[name]);
