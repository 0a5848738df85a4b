// The whole journal, as the lists of the export format.
import { ALL_TIME } from "../domain/periods";
import { eachSlice, unwatched } from "../domain/progress";
import { putCheckIns, readCheckIns } from "./checkIns";
import { ensureEntry, putEntries, readEntriesAfter } from "./entries";
import { putEvents, readEvents } from "./events";
import { putHabits, readHabits } from "./habits";
import { putLocations, readLocations } from "./locations";
import { putPhotos, readPhotos } from "./photos";
import { putTags, readTags } from "./tags";

const ENTRIES_PER_READ = 500;

// Each list has the name of its table, and comes after those that it points to.
const PUTTERS = {
  tags: putTags,
  locations: putLocations,
  entries: putEntries,
  photos: putPhotosWithDays,
  habits: putHabits,
  checkIns: putCheckIns,
  events: putEvents,
};
export const RECORD_TABLES = Object.keys(PUTTERS);

/** How many records each list holds. */
export const recordCountsQuery = {
  key: "record counts",
  tables: RECORD_TABLES,
  read: (db) =>
    db.first(`SELECT ${RECORD_TABLES.map((name) => `(SELECT count(*) FROM ${name}) AS ${name}`)}`),
};

/** Stores checked records. */
export function putRecords(tx, records, report = unwatched) {
  const lists = Object.fromEntries(RECORD_TABLES.map((list) => [list, records[list]]));
  return eachSlice(lists, "Saving your days", report, (slice, list) => PUTTERS[list](tx, slice));
}

async function putPhotosWithDays(tx, photos) {
  const bareDays = await tx.all(
    "SELECT DISTINCT value FROM json_each(?) WHERE value NOT IN (SELECT date FROM entries)",
    [JSON.stringify(photos.map(({ entryDate }) => entryDate))],
  );
  for (const { value: date } of bareDays) await ensureEntry(tx, date);
  await putPhotos(tx, photos);
}

export async function readRecords(db, report) {
  const counts = await recordCountsQuery.read(db);
  const [entries, checkIns] = [[], []];
  async function gather(list, reading) {
    for (const record of await reading) list.push(record);
    const share = (entries.length + checkIns.length) / (counts.entries + counts.checkIns || 1);
    await report("Reading your journal", share);
  }

  while (entries.length < counts.entries) {
    await gather(entries, readEntriesAfter(db, entries.at(-1)?.date ?? "", ENTRIES_PER_READ));
  }
  const habits = await readHabits(db);
  for (const { id } of habits) await gather(checkIns, readCheckIns(db, id));

  return {
    entries,
    tags: await readTags(db),
    locations: await readLocations(db),
    habits,
    checkIns,
    events: await readEvents(db),
    photos: await readPhotos(db, ALL_TIME),
  };
}
