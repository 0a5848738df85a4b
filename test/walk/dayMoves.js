// A move gives `{ act, expected }`: what the person does, and what that should do to the model.
// One with no `expected` should be refused, and one that makes no sense just now gives nothing.
import { bookmarkDay, completeEntry, rateDay } from "../../actions/entries";
import { eraseEntry } from "../../actions/eraseEntry";
import { eraseEvent, keepEvent } from "../../actions/events";
import { leaveNote, typeNote } from "../../actions/notes";
import { addPhotos, removePhoto } from "../../actions/photos";
import { rangeOfDate } from "../../domain/periods";
import { photosQuery } from "../../storage/photos";
import { stored } from "../journal";
import { givePictures } from "../journalFiles";
import { canBeSaved, edit, entryOn } from "./model";

const WORDS = ["Café", "rain", "100%", "<b>bold</b>", "O’Neill", "東京", "🙂", "a &amp; b"];
const TITLES = ["Choir", "Dentist", "Rent"];
const STRIDES = { none: Infinity, daily: 1, weekly: 7 };

export function aNote({ between, oneOf }) {
  return `<p>${Array.from({ length: between(1, 6) }, () => oneOf(WORDS)).join(" ")}</p>`;
}

export function rate({ journal, model, chance, day, date, today }) {
  const rating = chance.happens(0.1) ? null : chance.between(0, 11);
  const isAllowed = rating === null || (rating >= 1 && rating <= 10 && day <= today);
  return {
    act: () => rateDay(journal, date, rating),
    expected: isAllowed && (() => edit(model, day, { rating })),
  };
}

export function bookmark({ journal, model, day, date }) {
  const bookmarked = !entryOn(model, day).bookmarked;
  return {
    act: () => bookmarkDay(journal, date, bookmarked),
    expected: () => edit(model, day, { bookmarked }),
  };
}

export const save = ({ journal, model, day, date }) => ({
  act: () => completeEntry(journal, date),
  expected: canBeSaved(entryOn(model, day)) && (() => edit(model, day, { status: "complete" })),
});

export function write({ journal, model, chance, day, date }) {
  const note = entryOn(model, day).note && chance.happens(0.2) ? "" : aNote(chance);
  return {
    act() {
      typeNote(journal, date, note);
      return leaveNote(journal, date);
    },
    expected: () => edit(model, day, { note }),
  };
}

export const deleteDay = ({ journal, model, day, date }) => ({
  act: () => eraseEntry(journal, date),
  expected: () => delete model.entries[day],
});

const photosOn = (journal, date) => stored(journal, photosQuery(rangeOfDate(date)));

export const addPhoto = ({ journal, model, day, date, step }) => ({
  async act() {
    const uri = journal.ports.files.cacheUri("picked.jpg");
    await journal.ports.files.write(uri, JSON.stringify({ width: step, height: 480 }));
    await addPhotos(journal, date, [{ uri, takenAt: null }]);
    // A restore takes only what begins as a JPEG does.
    await givePictures(journal, await photosOn(journal, date));
  },
  expected: () => edit(model, day, { photos: entryOn(model, day).photos + 1 }),
});

export function dropPhoto({ journal, model, day, date }) {
  const { photos } = entryOn(model, day);
  if (photos === 0) return;
  return {
    async act() {
      const [photo] = await photosOn(journal, date);
      await removePhoto(journal, photo);
    },
    expected: () => edit(model, day, { photos: photos - 1 }),
  };
}

export function planEvent({ journal, model, screens, chance, day, date }) {
  const title = chance.oneOf(TITLES);
  const id = screens.values().events.find((event) => event.title === title)?.id;
  if (id && chance.happens(0.4)) {
    return { act: () => eraseEvent(journal, id), expected: () => delete model.events[title] };
  }
  const recurrence = chance.oneOf(Object.keys(STRIDES));
  return {
    act: () => keepEvent(journal, { title, category: "other", startDate: date, recurrence }, id),
    expected: () => (model.events[title] = { first: day, every: STRIDES[recurrence] }),
  };
}
