import { blankEntry } from "../domain/entries/entry";
import { textOfNote } from "../domain/notes/text";
import { rangeOfDate } from "../domain/periods";
import { foldForSearch } from "../domain/text";
import { boundsOf, dayNumberOf, upsertRows } from "./sql";

/** One day's entry with its `noteText` and `photoCount`, or a blank one. */
export const entryQuery = (date) => ({
  key: `entry ${date}`,
  tables: ["entries", "entryTags", "photos"],
  range: rangeOfDate(date),
  read: (db) => readEntry(db, date),
});

export async function readEntry(db, date) {
  const row = await db.first(
    `SELECT id, date, rating, noteHtml, noteText, promptId, locationId, bookmarked, status,
       (SELECT json_group_array(tagId ORDER BY rowid) FROM entryTags WHERE date = ?1) AS tagIds,
       (SELECT count(*) FROM photos WHERE entryDate = ?1) AS photoCount
     FROM entries WHERE date = ?1`,
    [date],
  );
  return row ? entryOf(row) : blankEntry(date);
}

/** The next `count` entries, as an export holds them. */
export async function readEntriesAfter(db, date, count) {
  const rows = await db.all(
    `SELECT id, date, rating, noteHtml, promptId,
       (SELECT json_group_array(tagId ORDER BY rowid) FROM entryTags WHERE date = entries.date)
         AS tagIds,
       locationId, bookmarked, status, createdAt, updatedAt
     FROM entries WHERE date > ? ORDER BY date LIMIT ?`,
    [date, count],
  );
  return rows.map(entryOf);
}

const entryOf = (row) => ({
  ...row,
  bookmarked: Boolean(row.bookmarked),
  tagIds: JSON.parse(row.tagIds),
});

/** A map from day number to rating, holding the range's rated days in order. */
export async function readRatings(db, range) {
  const pairs = await db.json(
    `SELECT json_group_array(json_array(${dayNumberOf("date")}, rating) ORDER BY date)
     FROM entries WHERE date BETWEEN ? AND ? AND rating IS NOT NULL`,
    boundsOf(range),
  );
  return new Map(pairs);
}

/** Sets some of an entry's own columns, making the day's draft first if there is none. */
export async function writeEntryFields(tx, date, fields) {
  const values = withNoteColumns({ ...fields, updatedAt: tx.now });
  const columns = Object.keys(values);
  await tx.run(
    `INSERT INTO entries (id, date, createdAt, ${columns})
     VALUES (?, ?, ?, ${columns.map(() => "?")})
     ON CONFLICT (date) DO UPDATE SET ${columns.map((name) => `${name} = excluded.${name}`)}`,
    [tx.newId(), date, tx.now, ...Object.values(values)],
  );
  tx.touch("entries", date);
}

/** Makes the day's draft if there is none, and otherwise changes nothing. */
export async function ensureEntry(tx, date) {
  const { changes } = await tx.run(
    `INSERT INTO entries (id, date, createdAt, updatedAt) VALUES (?1, ?2, ?3, ?3)
     ON CONFLICT (date) DO NOTHING`,
    [tx.newId(), date, tx.now],
  );
  if (changes > 0) tx.touch("entries", date);
}

/** Its tags and photos go with it. */
export async function deleteEntry(tx, date) {
  await tx.run("DELETE FROM entries WHERE date = ?", [date]);
  ["entries", "entryTags", "photos"].forEach((table) => tx.touch(table, date));
}

const ENTRIES = {
  table: "entries",
  key: ["date"],
  columns: [
    "id",
    "date",
    "rating",
    "promptId",
    "locationId",
    "bookmarked",
    "status",
    "createdAt",
    "updatedAt",
    "noteText",
    "noteFolded",
    "noteHtml",
  ],
};
const ENTRY_TAGS = { table: "entryTags", key: ["date", "tagId"], columns: ["date", "tagId"] };

/** Stores whole entries. Their tags are added to those that the day has. */
export async function putEntries(tx, entries) {
  const links = entries.flatMap(({ date, tagIds }) => tagIds.map((tagId) => ({ date, tagId })));
  await upsertRows(tx, ENTRIES, entries.map(withNoteColumns));
  await upsertRows(tx, ENTRY_TAGS, links);
  tx.touch("entries");
  tx.touch("entryTags");
}

function withNoteColumns(fields) {
  if (fields.noteHtml === undefined) return fields;
  const noteText = fields.noteHtml && textOfNote(fields.noteHtml);
  return { ...fields, noteText, noteFolded: foldForSearch(noteText) };
}
