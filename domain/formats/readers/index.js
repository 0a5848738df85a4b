import { dayhue } from "./dayhue";
import { daylioBackup } from "./daylioBackup";
import { daylioCsv } from "./daylioCsv";
import { loop } from "./loop";
import { pixels } from "./pixels";
import { pixy } from "./pixy";

/**
 * A reader turns one kind of file into the export format. A file's content is one of `{ json }`,
 * `{ text }` or, for a zip, `{ members }`.
 *
 * - `source` names the app that the file is from.
 * - `recognises(content)` says whether the file is of its kind.
 * - `read(content, { report, today, timeZone })` resolves to `{ exported }`, and may add:
 *   - `imported`, for another app's file: its mood `scale`, `habitChanges` and `remarks`;
 *   - `unknownMoods`, the names of moods that it knows no rating for;
 *   - `leftOut`, a `{ what, why }` for each thing that it could not bring;
 *   - `photoFileOf(photo)`, the zip member that holds a photo's picture, if any does.
 */
export const READERS = [dayhue, daylioCsv, daylioBackup, pixels, pixy, loop];
