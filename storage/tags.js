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
