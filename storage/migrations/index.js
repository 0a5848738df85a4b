import { Refusal } from "../../domain/refusal";
import { journalTables } from "./001-journal";

// A database at version N has had the first N. A released migration is never edited.
const MIGRATIONS = [journalTables];

export async function migrate(connection) {
  const [{ user_version: version }] = await connection.all("PRAGMA user_version");
  if (version > MIGRATIONS.length) {
    throw new Refusal("This journal was saved by a newer Dayhue. Update the app to open it.");
  }
  if (version === MIGRATIONS.length) return;
  // One transaction: if a step fails, closing the connection takes all of them back.
  await connection.exec(`
    BEGIN IMMEDIATE;
    ${MIGRATIONS.slice(version).join("\n")}
    PRAGMA user_version = ${MIGRATIONS.length};
    COMMIT;
  `);
}
