import { bookmarkDay, completeEntry } from "../../actions/entries";
import { eraseEntry } from "../../actions/eraseEntry";
import { storeNote } from "../../actions/notes";
import { confirm } from "../../context/overlays";
import { announce } from "../../context/toasts";
import { hasContent } from "../../domain/entries/entry";
import { whatErasingTakes } from "../../domain/entries/words";
import { hasWords } from "../../domain/notes/text";
import { useClose } from "../useClose";
import { usePerform } from "../usePerform";
import { useRatingField } from "./useRatingField";
import { useTypedNote } from "../notes/useTypedNote";

export function useEntryEditor(entry) {
  const { date } = entry;
  const perform = usePerform();
  const close = useClose();
  const ratingField = useRatingField(entry);
  const isWritten = useTypedNote(date, ({ html }) => hasWords(html)) ?? entry.noteText !== "";
  const isFilled = isWritten || hasContent({ ...entry, noteText: "", rating: ratingField.rating });

  return {
    ratingField,
    canSave: isFilled && !ratingField.error,
    canErase: isWritten || hasContent(entry) || entry.bookmarked,
    toggleBookmark: () => perform(bookmarkDay, date, !entry.bookmarked),
    async save() {
      const isSaved =
        (await ratingField.commit()).ok &&
        (await perform(storeNote, date)).ok &&
        (await perform(completeEntry, date)).ok;
      if (isSaved) close();
    },
    async erase() {
      const agreed = await confirm({
        title: "Delete this entry?",
        message: `${whatErasingTakes(entry, isWritten)} The day’s check-ins stay with your habits.`,
        action: "Delete",
        danger: true,
      });
      if (!agreed || !(await perform(eraseEntry, date)).ok) return;
      close();
      announce("Entry deleted");
    },
  };
}
