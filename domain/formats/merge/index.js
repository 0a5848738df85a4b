import { eachSlice } from "../../progress";
import { JOINS, entriesClash } from "./joins";
import { TWIN_FINDERS } from "./twins";

// Each comes after those that it points to.
const LISTS = ["tags", "locations", "habits", "events", "entries", "checkIns", "photos"];

const perList = (make) => Object.fromEntries(LISTS.map((list) => [list, make(list)]));

/**
 * Works out what the phone's records take from a file's. Nothing of the phone's is ever dropped.
 *
 * - `changes` holds the records to store, new or changed, and `added` counts the new ones.
 * - `clashes` counts the days on which the two disagree.
 * - `photoOrigins` maps each changed photo's id to its id in the file.
 */
export async function mergeJournals(mine, theirs, { newId, report }) {
  const twinOf = perList((list) => TWIN_FINDERS[list](mine[list], theirs[list]));
  const links = createLinks(mine, newId);
  const merge = {
    changes: perList(() => []),
    added: perList(() => 0),
    clashes: 0,
    photoOrigins: new Map(),
  };

  function take(list, record) {
    const twin = twinOf[list](record);
    const joined = twin ? withFields(twin, JOINS[list](twin, record)) : record;
    links.note(list, record.id, joined.id);
    if (joined !== twin) merge.changes[list].push(joined);
    if (!twin) merge.added[list]++;
    if (list === "photos") merge.photoOrigins.set(joined.id, record.id);
    if (list === "entries" && twin && entriesClash(twin, record, joined)) merge.clashes++;
  }

  const lists = perList((list) => theirs[list]);
  await eachSlice(lists, "Comparing with this phone", report, (slice, list) => {
    for (const record of slice) take(list, links.relink(list, record));
  });
  return merge;
}

/** The same object if no field changes. */
function withFields(record, fields) {
  const isKept = (field) =>
    fields[field] === record[field] ||
    JSON.stringify(fields[field]) === JSON.stringify(record[field]);
  return Object.keys(fields).every(isKept) ? record : { ...record, ...fields };
}

/** Turns the ids that a file's records point to into those that they have on the phone. */
function createLinks(mine, newId) {
  const ids = { tags: new Map(), locations: new Map(), habits: new Map() };
  const takenEntryIds = new Map(mine.entries.map(({ id, date }) => [id, date]));
  const relinkers = {
    entries: (entry) => ({
      ...entry,
      id: (takenEntryIds.get(entry.id) ?? entry.date) === entry.date ? entry.id : newId(),
      tagIds: [...new Set(entry.tagIds.map((id) => ids.tags.get(id)))],
      locationId: ids.locations.get(entry.locationId) ?? null,
    }),
    checkIns: (checkIn) => withFields(checkIn, { habitId: ids.habits.get(checkIn.habitId) }),
  };
  return {
    note: (list, idInFile, id) => ids[list]?.set(idInFile, id),
    relink: (list, record) => relinkers[list]?.(record) ?? record,
  };
}
