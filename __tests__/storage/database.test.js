import { readFileSync, writeFileSync } from "node:fs";
import { rateDay } from "../../actions/entries";
import { changeSettings } from "../../actions/settings";
import { entryQuery, writeEntryFields } from "../../storage/entries";
import { aPhone, openTestJournal, restart, stored } from "../../test/journal";
import { anEntry } from "../../test/records";

const TODAY = "2025-03-07";
const records = { entries: [anEntry(TODAY, { rating: 6 })] };

test("a database from a newer version is refused, and left as it is", async () => {
  const journal = await openTestJournal({ records });
  await journal.database.write((tx) => tx.run("PRAGMA user_version = 99"));
  const bytes = readFileSync(journal.ports.sqlite.path);

  await expect(restart(journal)).rejects.toThrow("Update the app");
  expect(readFileSync(journal.ports.sqlite.path).equals(bytes)).toBe(true);
});

test("a damaged database is an error, and is never replaced by an empty one", async () => {
  const ports = aPhone();
  const damaged = "no longer a database ".repeat(100);
  writeFileSync(ports.sqlite.path, damaged);

  await expect(openTestJournal({ ports })).rejects.toThrow("not a database");
  expect(readFileSync(ports.sqlite.path, "utf8")).toBe(damaged);
});

test("a write that breaks a constraint leaves nothing, tells no one, and stops no later write", async () => {
  const journal = await openTestJournal({ records });
  const changes = [];
  journal.database.onChange((change) => changes.push(change));

  const failing = journal.database.write(async (tx) => {
    await writeEntryFields(tx, TODAY, { rating: 1 });
    await writeEntryFields(tx, "2025-03-06", { rating: 11 });
  });
  await expect(failing).rejects.toThrow("CHECK constraint");
  await rateDay(journal, "2025-03-05", 5);

  expect((await stored(journal, entryQuery(TODAY))).rating).toBe(6);
  expect(changes).toEqual([[{ table: "entries", date: "2025-03-05" }]]);
});

test("a live read that fails gives its error, not an empty value, until it is tried again", async () => {
  const journal = await openTestJournal({ records });
  const entry = journal.queries.watch(entryQuery(TODAY));
  journal.ports.sqlite.failOnce(/FROM entries/);
  await new Promise(entry.subscribe);
  expect(entry.getState()).toEqual({ value: undefined, error: expect.any(Error) });

  journal.queries.retry();
  await new Promise(entry.subscribe);
  expect(entry.getState().value.rating).toBe(6);
});

test("fleeting reads that were left are not run, and push no other result out", async () => {
  const journal = await openTestJournal({ records });
  const leaveEntry = journal.queries.watch(entryQuery(TODAY)).subscribe(() => {});
  await stored(journal, entryQuery(TODAY));
  leaveEntry();

  const reads = [];
  for (let turn = 1; turn <= 200; turn++) {
    const query = { key: `key ${turn}`, tables: [], fleeting: true, read: () => reads.push(turn) };
    const leave = journal.queries.watch(query).subscribe(() => {});
    if (turn < 200) leave();
  }
  await stored(journal, entryQuery(TODAY));

  expect(reads).toEqual([200]);
  expect(journal.queries.watch(entryQuery(TODAY)).getState().value.rating).toBe(6);
});

test("settings last over a restart, and one that cannot be stored is taken back", async () => {
  const first = await openTestJournal();
  await changeSettings(first, { theme: "dark" });
  const journal = await restart(first);
  expect(journal.settings.getState()).toEqual(first.settings.getState());

  journal.ports.keyValue.setItem = () => Promise.reject(new Error("full"));
  await expect(changeSettings(journal, { theme: "light" })).rejects.toThrow("full");
  expect(journal.settings.getState().theme).toBe("dark");
});
