// What is typed goes first into one store in memory, by date, and from there into the database.
// Every editor of a day reads that store, and it outlives them, so a failed write loses nothing.
import { createStore } from "zustand/vanilla";
import { requireDate } from "../domain/entries/entry";
import { withPrompt } from "../domain/notes/prompts";
import { noteToStore } from "../domain/notes/text";
import { readEntry, writeEntryFields } from "../storage/entries";
import { editEntry } from "./entries";

const stores = new WeakMap();

/** A store of `{ [date]: { html, isStored, hasFailed } }`. */
export function typedNotesOf(journal) {
  if (!stores.has(journal))
    stores.set(
      journal,
      createStore(() => ({})),
    );
  return stores.get(journal);
}

const typedNote = (journal, date) => typedNotesOf(journal).getState()[date];

const amend = (journal, date, fields) =>
  typedNotesOf(journal).setState((notes) => ({ [date]: { ...notes[date], ...fields } }));

export function typeNote(journal, date, html) {
  requireDate(date);
  amend(journal, date, { html, isStored: false });
}

/** The day's newest text, stored or not. */
export async function readNote(journal, date) {
  const { noteHtml } = await journal.database.read((db) => readEntry(db, date));
  return typedNote(journal, date)?.html ?? noteHtml;
}

/** Stores what was typed for the day without waiting any longer. */
export async function storeNote(journal, date) {
  if (typedNote(journal, date)?.isStored !== false) return;
  const settle = (outcome) => typedNote(journal, date) && amend(journal, date, outcome);
  try {
    // The text is taken when its turn comes, so a write that had to wait is never out of date.
    const written = await journal.database.write(async (tx) => {
      const html = typedNote(journal, date)?.html;
      if (html !== undefined) await writeIfChanged(tx, date, noteToStore(html));
      return html;
    });
    settle({ isStored: typedNote(journal, date)?.html === written, hasFailed: false });
  } catch (error) {
    settle({ isStored: false, hasFailed: true });
    throw error;
  }
}

async function writeIfChanged(tx, date, noteHtml) {
  const entry = await readEntry(tx, date);
  if (entry.noteHtml !== noteHtml) await writeEntryFields(tx, date, { noteHtml });
}

/** On leaving an editor: stores the text, and lets go of it only if that worked. */
export async function leaveNote(journal, date) {
  await storeNote(journal, date);
  if (typedNote(journal, date)?.isStored) forgetTypedNote(journal, date);
}

/** Returns the function that brings it back. */
export function forgetTypedNote(journal, date) {
  const { [date]: note, ...others } = typedNotesOf(journal).getState();
  typedNotesOf(journal).setState(others, true);
  return () => note && amend(journal, date, note);
}

/** Adds the prompt as a heading, under the text that is there. `onShown` waits for no write. */
export async function addPrompt(journal, date, prompt, onShown) {
  typeNote(journal, date, withPrompt(await readNote(journal, date), prompt));
  onShown?.();
  await editEntry(journal, date, { promptId: prompt.id });
}
