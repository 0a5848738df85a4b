import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { openJournal } from "../actions/openJournal";
import { exportSchema } from "../domain/formats/exportSchema";
import { putRecords } from "../storage/records";
import { createTestPorts } from "./ports";
import { anExport } from "./records";

const cleanUps = [];

afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

/** A new phone's ports, cleared away after the test. Takes `{ now, timeZone }`. */
export function aPhone(options) {
  const folder = mkdtempSync(join(tmpdir(), "dayhue-"));
  cleanUps.push(() => rmSync(folder, { recursive: true }));
  return createTestPorts(folder, options);
}

/** Opens the journal on `ports`, or on a new phone, and stores `records` in it. */
export async function openTestJournal({ ports, followers, records, ...clock } = {}) {
  const journal = await openJournal(ports ?? aPhone(clock), followers);
  cleanUps.push(journal.close);
  if (records) {
    await journal.database.write((tx) => putRecords(tx, exportSchema.parse(anExport(records))));
  }
  return journal;
}

/** Closes the journal and opens it again, as a restart of the app does. */
export async function restart(journal, followers) {
  await journal.close();
  return openTestJournal({ ports: journal.ports, followers });
}

/** What the database holds for a query now. */
export const stored = (journal, query) => journal.database.read(query.read);
