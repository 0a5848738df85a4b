// The whole journal, as the lists of the export format.
import { putCheckIns } from "./checkIns";
import { putEntries } from "./entries";
import { putEvents } from "./events";
import { putHabits } from "./habits";
import { putLocations } from "./locations";
import { putPhotos } from "./photos";
import { putTags } from "./tags";

/** Stores checked records, each after those it points to. */
export async function putRecords(tx, records) {
  await putTags(tx, records.tags);
  await putLocations(tx, records.locations);
  await putEntries(tx, records.entries);
  await putPhotos(tx, records.photos);
  await putHabits(tx, records.habits);
  await putCheckIns(tx, records.checkIns);
  await putEvents(tx, records.events);
}
