import { eraseTag, mergeTags, reviseTag, tagDay, tagDayByName } from "../../actions/tags";
import { entryQuery } from "../../storage/entries";
import { tagUsesQuery } from "../../storage/tags";
import { openTestJournal, stored } from "../../test/journal";
import { aTag, anEntry } from "../../test/records";

const TODAY = "2025-03-07";
const [job, work] = [aTag("job"), aTag("work")];
const records = {
  tags: [job, work],
  entries: [
    anEntry("2025-03-03", { tagIds: [job.id], rating: 5 }),
    anEntry("2025-03-04", { tagIds: [job.id, work.id] }),
    anEntry("2025-03-05", { tagIds: [work.id] }),
  ],
};

const usesIn = async (journal) =>
  Object.fromEntries((await stored(journal, tagUsesQuery)).map(({ name, uses }) => [name, uses]));

test("a tag is stored at once as a draft, and can be taken off", async () => {
  const journal = await openTestJournal({ records });
  await Promise.all([tagDay(journal, TODAY, work.id, true), tagDay(journal, TODAY, work.id, true)]);
  expect(await stored(journal, entryQuery(TODAY))).toMatchObject({
    tagIds: [work.id],
    status: "draft",
  });

  await tagDay(journal, TODAY, work.id, false);
  expect(await usesIn(journal)).toEqual({ job: 2, work: 2 });
});

test.each([
  ["Été", " été "],
  ["Été", "E\u0301te\u0301"],
  ["Работа", "РАБОТА"],
  ["οδός", "ΟΔΌΣ"],
])("%p and %p are one tag", async (first, second) => {
  const journal = await openTestJournal();
  await tagDayByName(journal, "2025-03-06", first);
  await tagDayByName(journal, TODAY, second);

  expect(await usesIn(journal)).toEqual({ [first]: 2 });
});

test("a name has 1 to 30 code points", async () => {
  const journal = await openTestJournal();
  await expect(tagDayByName(journal, TODAY, "  ")).rejects.toThrow("Give the tag a name");
  await expect(tagDayByName(journal, TODAY, "🌊".repeat(31))).rejects.toThrow("30 characters");
  await tagDayByName(journal, TODAY, "🌊".repeat(30));

  expect(await usesIn(journal)).toEqual({ ["🌊".repeat(30)]: 1 });
});

test("a tag can change its own case, but cannot take another's name", async () => {
  const journal = await openTestJournal({ records });
  await reviseTag(journal, job.id, { ...job, name: "Job" });
  await expect(reviseTag(journal, job.id, { ...job, name: "WORK" })).rejects.toThrow("already");

  expect(await usesIn(journal)).toEqual({ Job: 2, work: 2 });
});

test("a merge counts a day with both tags once", async () => {
  const journal = await openTestJournal({ records });
  await mergeTags(journal, job.id, work.id);

  expect(await usesIn(journal)).toEqual({ work: 3 });
});

test("deleting a tag leaves its entries", async () => {
  const journal = await openTestJournal({ records });
  await eraseTag(journal, job.id);

  expect(await stored(journal, entryQuery("2025-03-03"))).toMatchObject({ rating: 5, tagIds: [] });
});
