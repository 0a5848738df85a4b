import { completeEntry, rateDay } from "../../actions/entries";
import { entryQuery } from "../../storage/entries";
import { openTestJournal, restart, stored } from "../../test/journal";

const TODAY = "2025-03-07";

test("a rating is stored at once as a draft, and lasts over a restart", async () => {
  const journal = await openTestJournal();
  await rateDay(journal, TODAY, 7);

  const entry = await stored(await restart(journal), entryQuery(TODAY));
  expect(entry).toMatchObject({ rating: 7, status: "draft" });
});

test("Save completes the entry, and a later edit leaves it complete", async () => {
  const journal = await openTestJournal();
  await rateDay(journal, TODAY, 7);
  await completeEntry(journal, TODAY);
  await rateDay(journal, TODAY, 3);

  expect(await stored(journal, entryQuery(TODAY))).toMatchObject({ rating: 3, status: "complete" });
});

test("an empty day cannot be saved", async () => {
  const journal = await openTestJournal();

  await expect(completeEntry(journal, TODAY)).rejects.toThrow("Add a rating or a few words");
  expect((await stored(journal, entryQuery(TODAY))).id).toBeNull();
});

test.each([0, 11, 7.5, "abc", NaN, undefined])("a rating of %p is refused", async (rating) => {
  const journal = await openTestJournal();
  await rateDay(journal, TODAY, 6);

  await expect(rateDay(journal, TODAY, rating)).rejects.toThrow("whole number from 1 to 10");
  expect((await stored(journal, entryQuery(TODAY))).rating).toBe(6);
});

test("tomorrow cannot be rated, nor a date that does not exist", async () => {
  const journal = await openTestJournal();

  await expect(rateDay(journal, "2025-03-08", 5)).rejects.toThrow("has not come yet");
  await expect(rateDay(journal, "2025-02-30", 5)).rejects.toThrow("not a valid date");
});

test("a rating shows before it is stored, and is taken back when the disk is full", async () => {
  const journal = await openTestJournal();
  const entry = journal.queries.watch(entryQuery(TODAY));
  entry.subscribe(() => {});
  await rateDay(journal, TODAY, 4);

  journal.ports.sqlite.failOnce(/COMMIT/);
  const saving = rateDay(journal, TODAY, 9);
  expect(entry.getState().value.rating).toBe(9);

  await expect(saving).rejects.toThrow("disk is full");
  expect(entry.getState().value.rating).toBe(4);
  expect((await stored(journal, entryQuery(TODAY))).rating).toBe(4);
});
