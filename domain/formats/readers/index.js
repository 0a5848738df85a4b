import { dayhue } from "./dayhue";

/**
 * A reader turns one kind of file into the export format. A file's content is one of `{ json }`,
 * `{ text }` or, for a zip, `{ members }`.
 *
 * - `source` names the app that the file is from.
 * - `recognises(content)` says whether the file is of its kind.
 * - `read(content, { report, ...choices })` resolves to `{ exported }`, and may add:
 *   - `unknownMoods`, the names of moods that it knows no rating for;
 *   - `leftOut`, a `{ what, why }` for each thing that it could not bring;
 *   - `photoFileOf(photo)`, the zip member that holds a photo's picture, if any does.
 */
export const READERS = [dayhue];
