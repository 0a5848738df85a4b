import { useStore } from "zustand";
import { typedNotesOf } from "../../actions/notes";
import { useJournal } from "../../context/journal";

/** Picks from the day's `{ html, isStored, hasFailed }`, which is undefined until a key is typed. */
export const useTypedNote = (date, pick) =>
  useStore(typedNotesOf(useJournal()), (notes) => notes[date] && pick(notes[date]));
