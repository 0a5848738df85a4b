const PAGE_SIZE = 1000;
const DELETED_AT_ONCE = 500;

export const storePhoto = (database, { installId, keyHash, photoId, entryDate, jpeg }, quotas) =>
  database.rows("storePhoto", "SELECT store_photo($1, $2, $3, $4, $5, $6, $7)", [
    installId,
    keyHash,
    photoId,
    entryDate,
    jpeg,
    quotas.install,
    quotas.server,
  ]);

export async function listPhotos(database, installId, after) {
  const rows = await database.rows(
    "listPhotos",
    `SELECT id, to_char(entry_date, 'YYYY-MM-DD') AS "entryDate" FROM photos
     WHERE install_id = $1
       AND id >= coalesce($2::uuid, '00000000-0000-0000-0000-000000000000')
       AND id IS DISTINCT FROM $2
     ORDER BY id LIMIT ${PAGE_SIZE + 1}`,
    [installId, after],
  );
  const photos = rows.slice(0, PAGE_SIZE);
  return { photos, next: rows.length > PAGE_SIZE ? photos.at(-1).id : null };
}

/** Undefined if there is none. */
export async function readPhoto(database, installId, photoId) {
  const [row] = await database.rows(
    "readPhoto",
    "SELECT jpeg FROM photos WHERE install_id = $1 AND id = $2",
    [installId, photoId],
  );
  return row?.jpeg;
}

// Gives a row only if something went.
const deletion = (condition) => `
  WITH gone AS (DELETE FROM photos WHERE install_id = $1 AND ${condition} RETURNING bytes)
  SELECT count_bytes($1, -sum(bytes)) FROM gone HAVING count(*) > 0`;

export const deletePhoto = (database, installId, photoId) =>
  database.rows("deletePhoto", deletion("id = $2"), [installId, photoId]);

const DELETE_BATCH = deletion(`id = ANY (ARRAY(
  SELECT id FROM photos WHERE install_id = $1 ORDER BY id LIMIT ${DELETED_AT_ONCE} FOR UPDATE))`);

/** In batches, so that no backup is too large to delete within a statement's time. */
export async function deleteAllPhotos(database, installId) {
  const gone = await database.rows("deleteBatch", DELETE_BATCH, [installId]);
  if (gone.length > 0) await deleteAllPhotos(database, installId);
}
