import { foldCase } from "../domain/text";
import { upsertRows } from "./sql";

const TAGS = { table: "tags", key: ["id"], columns: ["id", "name", "foldedName", "color"] };

export const tagsQuery = { key: "tags", tables: ["tags"], read: readTags };

export function readTags(db) {
  return db.all("SELECT id, name, color FROM tags ORDER BY foldedName");
}

export async function putTags(tx, tags) {
  const rows = tags.map((tag) => ({ ...tag, foldedName: foldCase(tag.name) }));
  await upsertRows(tx, TAGS, rows);
  tx.touch("tags");
}

/** Every tag in the order of the alphabet, with the number of days that it is on as `uses`. */
export const tagUsesQuery = {
  key: "tag uses",
  tables: ["tags", "entryTags"],
  read: (db) =>
    db.all(
      `SELECT id, name, color, (SELECT count(*) FROM entryTags WHERE tagId = tags.id) AS uses
       FROM tags ORDER BY foldedName`,
    ),
};

export async function linkTag(tx, date, tagId) {
  await tx.run("INSERT INTO entryTags (date, tagId) VALUES (?, ?) ON CONFLICT DO NOTHING", [
    date,
    tagId,
  ]);
  tx.touch("entryTags", date);
}

export async function unlinkTag(tx, date, tagId) {
  await tx.run("DELETE FROM entryTags WHERE date = ? AND tagId = ?", [date, tagId]);
  tx.touch("entryTags", date);
}

/** Gives one tag's days to another. A day that has both is left as it is. */
export async function moveTagUses(tx, fromId, toId) {
  await tx.run("UPDATE OR IGNORE entryTags SET tagId = ? WHERE tagId = ?", [toId, fromId]);
  tx.touch("entryTags");
}

export async function deleteTag(tx, id) {
  await tx.run("DELETE FROM tags WHERE id = ?", [id]);
  tx.touch("tags");
  tx.touch("entryTags");
}
