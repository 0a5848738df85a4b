import { readJournalFile } from "../domain/formats/readJournalFile";
import { textOfNote } from "../domain/notes/text";
import { aFile } from "./journalFiles";

export const readingOf = (content, options) =>
  readJournalFile(aFile(content), { today: "2025-03-31", timeZone: "UTC", ...options });

/** A file's entries as `[date, rating, tags, note]`. */
export async function daysIn(content, options) {
  const { entries, tags } = (await readingOf(content, options)).records;
  const nameOf = (tagId) => tags.find(({ id }) => id === tagId).name;
  return entries.map(({ date, rating, tagIds, noteHtml }) => [
    date,
    rating,
    tagIds.map(nameOf),
    textOfNote(noteHtml),
  ]);
}

export const remarksOf = ({ imported }) => imported.remarks.map(({ title }) => title);
