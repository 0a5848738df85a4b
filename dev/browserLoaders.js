import { PHOTO_FOLDER, photoPathOf } from "../domain/photos/paths";
import { loadJournal } from "./loadJournal";
import { SAMPLES, sampleJournal } from "./samples";
import { paintLandscapes } from "./samples/landscapes";
import { files, writeBlobs } from "./standIns/files";

export const loadWithPictures = (journal, exported) =>
  loadJournal(journal, exported, paintPictures);

async function paintPictures(photos) {
  const pictures = photos.length > 0 ? await paintLandscapes() : [];
  await files.remove(files.documentUri(PHOTO_FOLDER));
  await writeBlobs(
    photos.map(({ id }, i) => [files.documentUri(photoPathOf(id)), pictures[i % pictures.length]]),
  );
}

export function loadSample(journal, name, options) {
  const today = journal.ports.clock.today();
  return loadWithPictures(journal, sampleJournal({ ...SAMPLES[name], today, ...options }));
}
