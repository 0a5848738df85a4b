const PREVIEW_LENGTH = 280;

export const PREVIEW_TABLES = ["entries", "entryTags", "tags", "locations", "photos"];

export const HAS_PHOTO = "EXISTS (SELECT 1 FROM photos WHERE entryDate = entries.date)";

/** SQL for an entry that lists show. A draft with nothing but check-ins is not one. */
export const HOLDS_SOMETHING = `(
  rating IS NOT NULL OR locationId IS NOT NULL OR bookmarked OR noteText != ''
  OR ${HAS_PHOTO}
  OR EXISTS (SELECT 1 FROM entryTags WHERE entryTags.date = entries.date))`;

/** A map from each date to what a list shows of it. One with no entry has only its `date`. */
export const dayPreviewsQuery = (dates) => ({
  key: `day previews ${dates}`,
  tables: PREVIEW_TABLES,
  fleeting: true,
  async read(db) {
    const previews = [...dates.map((date) => ({ date })), ...(await readDayPreviews(db, dates))];
    return new Map(previews.map((preview) => [preview.date, preview]));
  },
});

/**
 * `{ date, rating, bookmarked, noteStart, location, tagNames, photos }` for each of the dates that
 * has an entry, in their order.
 */
export const readDayPreviews = (db, dates) =>
  db.json(
    `SELECT json_group_array(json_object(
       'date', date,
       'rating', rating,
       'bookmarked', ${asBoolean("bookmarked")},
       'noteStart', substr(noteText, 1, ${PREVIEW_LENGTH}),
       'location', json((
         SELECT json_object('name', name, 'lat', lat, 'lng', lng, 'manual', ${asBoolean("manual")})
         FROM locations WHERE locations.id = locationId)),
       'tagNames', json((
         SELECT json_group_array(name ORDER BY entryTags.rowid)
         FROM entryTags JOIN tags ON tags.id = tagId WHERE entryTags.date = entries.date)),
       'photos', json((
         SELECT json_group_array(json_object(
           'id', photos.id, 'entryDate', entryDate, 'localUri', localUri,
           'backupState', backupState, 'missing', ${asBoolean("missing")}) ORDER BY photos.rowid)
         FROM photos WHERE entryDate = date))
     ) ORDER BY listed.key)
     FROM json_each(?) AS listed CROSS JOIN entries ON date = listed.value`,
    [JSON.stringify(dates)],
  );

const asBoolean = (column) => `json(iif(${column}, 'true', 'false'))`;
