// Small pieces of SQL that the data modules share. Table and column names come from code alone.
import { toDate } from "../domain/days";

const ROWS_PER_STATEMENT = 2000;

/** The day number of a date column. */
export const dayNumberOf = (column) => `unixepoch(${column}) / 86400`;

/** The parameters for `date BETWEEN ? AND ?`. */
export const boundsOf = ({ from, to }) => [toDate(from), toDate(to)];

/**
 * Inserts rows, or updates those whose `key` columns match. They travel as JSON, thousands to a
 * statement. `INSERT OR REPLACE` would delete first, and the deletion would cascade.
 */
export async function upsertRows(tx, { table, key, columns }, rows) {
  const updates = columns.filter((column) => !key.includes(column));
  const onClash = updates.length
    ? `UPDATE SET ${updates.map((column) => `${column} = excluded.${column}`)}`
    : "NOTHING";
  const sql = `
    INSERT INTO ${table} (${columns})
    SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?) WHERE true
    ON CONFLICT (${key}) DO ${onClash}`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await tx.run(sql, [JSON.stringify(batch.map((row) => columns.map((column) => row[column])))]);
  }
}
