import { boundsOf, dayNumberOf, upsertRows } from "./sql";

const PHOTOS = {
  table: "photos",
  key: ["id"],
  columns: [
    "id",
    "entryDate",
    "localUri",
    "remoteKey",
    "width",
    "height",
    "takenAt",
    "backupState",
    "createdAt",
    "contentHash",
    "missing",
  ],
};

/** The photos of a range of days, oldest day first, each day's in the order they were added. */
export const photosQuery = (range) => ({
  key: `photos ${range.from} ${range.to}`,
  tables: ["photos"],
  range,
  read: (db) => readPhotos(db, range),
});

/** Every photo, newest day first, with only what it takes to draw one. */
export const albumQuery = {
  key: "album",
  tables: ["photos"],
  read: (db) =>
    db.json(
      `SELECT json_group_array(
         json_object('id', id, 'entryDate', entryDate, 'width', width, 'height', height,
           'takenAt', takenAt, 'backupState', backupState, 'missing', missing)
         ORDER BY entryDate DESC, rowid)
       FROM photos`,
    ),
};

/** A map from day number to how many photos it has. */
export const photoCountsQuery = (range) => ({
  key: `photo counts ${range.from} ${range.to}`,
  tables: ["photos"],
  range,
  read: (db) => readPhotoCounts(db, range),
});

export async function readPhotos(db, range) {
  const rows = await db.all(
    `SELECT ${PHOTOS.columns} FROM photos WHERE entryDate BETWEEN ? AND ?
     ORDER BY entryDate, rowid`,
    boundsOf(range),
  );
  return rows.map((row) => ({ ...row, missing: Boolean(row.missing) }));
}

export async function putPhotos(tx, photos) {
  await upsertRows(tx, PHOTOS, photos);
  tx.touch("photos", photos.length === 1 ? photos[0].entryDate : null);
}

export async function deletePhoto(tx, { id, entryDate }) {
  await tx.run("DELETE FROM photos WHERE id = ?", [id]);
  tx.touch("photos", entryDate);
}

export const pathsWithoutPhoto = (db, paths) =>
  db.json(
    `SELECT json_group_array(value) FROM json_each(?)
     WHERE value NOT IN (SELECT localUri FROM photos)`,
    [JSON.stringify(paths)],
  );

export async function readPhotoCounts(db, range) {
  const pairs = await db.json(
    `SELECT json_group_array(json_array(${dayNumberOf("entryDate")}, photos)) FROM (
       SELECT entryDate, count(*) AS photos FROM photos
       WHERE entryDate BETWEEN ? AND ? GROUP BY entryDate)`,
    boundsOf(range),
  );
  return new Map(pairs);
}
