import { boundsOf, upsertRows } from "./sql";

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
