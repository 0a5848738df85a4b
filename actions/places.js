import { joinedPlace, placeAt, twinOf } from "../domain/places/place";
import { namingSchema } from "../domain/places/schema";
import { accept } from "../domain/refusal";
import { readEntry, writeEntryFields } from "../storage/entries";
import {
  deleteLocation,
  forgetIfUnnamedAndUnused,
  moveDays,
  putLocations,
  readLocations,
} from "../storage/locations";
import { editEntry } from "./entries";

const FIX_TIMEOUT_MS = 10_000;

/** Resolves to `{ fix }`, or to `{ trouble }`, which is "denied" or "noFix". */
export async function locate({ ports: { position } }) {
  let timer;
  try {
    if (!(await position.requestAccess())) return { trouble: "denied" };
    const tooLate = new Promise((_, reject) => (timer = setTimeout(reject, FIX_TIMEOUT_MS)));
    return { fix: await Promise.race([position.fix(), tooLate]) };
  } catch {
    return { trouble: "noFix" };
  } finally {
    clearTimeout(timer);
  }
}

/** Gives the day a saved place, or with null none. */
export const choosePlace = (journal, date, locationId) =>
  editEntry(journal, date, { locationId }, (tx) => writePlace(tx, date, locationId));

/** Gives the day a place at a `fix`, or with no fix a typed one. One that is saved is reused. */
export async function addPlace(journal, date, { name, fix }) {
  const place = accept(namingSchema, placeAt(fix, name));
  await editEntry(journal, date, {}, async (tx) => {
    const twin = twinOf(place, await readLocations(tx));
    const kept = twin ? joinedPlace(twin, place) : { ...place, id: tx.newId() };
    await putLocations(tx, [kept]);
    await writePlace(tx, date, kept.id);
  });
}

/** If the new name makes it the twin of another place, the two become one. */
export async function renamePlace({ database }, place, name) {
  const renamed = accept(namingSchema, { ...place, name });
  await database.write(async (tx) => {
    const twin = twinOf(renamed, await readLocations(tx));
    await putLocations(tx, [twin ? joinedPlace(twin, renamed) : renamed]);
    if (!twin) return;
    await moveDays(tx, place.id, twin.id);
    await deleteLocation(tx, place.id);
  });
}

/** Its days stay, with no place. */
export const erasePlace = ({ database }, id) => database.write((tx) => deleteLocation(tx, id));

async function writePlace(tx, date, locationId) {
  const before = await readEntry(tx, date);
  await writeEntryFields(tx, date, { locationId });
  await forgetIfUnnamedAndUnused(tx, before.locationId);
}
