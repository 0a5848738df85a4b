import { createContext, use } from "react";
import { createStore, useStore } from "zustand";

export const JournalStoreContext = createContext(null);
export const JournalContext = createContext(null);

/** Holds `{ journal, error }`; both are null while the journal opens. It starts opening at once. */
export function createJournalStore(open) {
  const store = createStore((set, get) => ({
    journal: null,
    error: null,
    /** Closes the journal, which takes down every screen, and opens it afresh. */
    async reopen() {
      const { journal } = get();
      set({ journal: null, error: null });
      try {
        if (journal) await journal.close();
        set({ journal: await open() });
      } catch (error) {
        set({ error });
      }
    },
  }));
  store.getState().reopen();
  return store;
}

export const useJournalStore = () => useStore(use(JournalStoreContext));

/** The open journal, which actions take first. Screens are mounted only while there is one. */
export const useJournal = () => use(JournalContext);

export const usePorts = () => useJournal().ports;

/** Today's date. It moves on at midnight, and on return to the app. */
export const useToday = () => useStore(useJournal().today);

export const useSetting = (name) => useStore(useJournal().settings, (settings) => settings[name]);

export const useDateFormats = () => useJournal().formats;
