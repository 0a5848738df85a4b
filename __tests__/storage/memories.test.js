import { rateDay } from "../../actions/entries";
import { dismissWelcome } from "../../actions/memories";
import { toDate } from "../../domain/days";
import { gapQuery, memoriesQuery } from "../../storage/memories";
import { openTestJournal, restart, stored } from "../../test/journal";
import { aPhoto, anEntry } from "../../test/records";

const TODAY = "2025-03-07";
const written = (date) => anEntry(date, { noteHtml: "<p>Words</p>" });
const recalled = async (journal, date) =>
  (await stored(journal, memoriesQuery(date))).map((memory) => memory.date);

async function offered(journal, today = TODAY) {
  const gap = await stored(journal, gapQuery(today));
  return gap && [toDate(gap.from), toDate(gap.to)];
}

test("an earlier year is recalled for a note or a photo, and not for a rating alone", async () => {
  const entries = [
    ...[TODAY, "2024-03-06", "2015-03-07"].map(written),
    anEntry("2024-03-07", { rating: 8 }),
    anEntry("2023-03-07"),
  ];
  const journal = await openTestJournal({ records: { entries, photos: [aPhoto("2023-03-07")] } });
  expect(await recalled(journal, TODAY)).toEqual(["2023-03-07", "2015-03-07"]);
});

test("a leap day is recalled once a year", async () => {
  const journal = await openTestJournal({ records: { entries: [written("2024-02-29")] } });
  expect(await recalled(journal, "2025-02-28")).toEqual(["2024-02-29"]);
  expect(await recalled(journal, "2028-02-28")).toEqual([]);
  expect(await recalled(journal, "2028-02-29")).toEqual(["2024-02-29"]);
});

test.each([
  ["two days are no gap", "2025-03-04", null],
  ["three days are offered", "2025-03-03", ["2025-03-04", "2025-03-06"]],
  ["of a year, the last fortnight is offered", "2024-03-03", ["2025-02-21", "2025-03-06"]],
])("%s, also once today is rated", async (_, lastDate, gap) => {
  const journal = await openTestJournal({ records: { entries: [written(lastDate)] } });
  await rateDay(journal, TODAY, 6);
  expect(await offered(journal)).toEqual(gap);
});

test("a new journal has no gap, even with an old day written up", async () => {
  const journal = await openTestJournal();
  expect(await offered(journal)).toBeNull();
  await rateDay(journal, "2025-01-01", 9);
  expect(await offered(journal)).toBeNull();
});

test("a welcome that was put away stays away, until another gap", async () => {
  const first = await openTestJournal({ records: { entries: [written("2025-02-01")] } });
  await dismissWelcome(first);

  const journal = await restart(first);
  expect(await offered(journal)).toBeNull();
  expect(await offered(journal, "2025-03-11")).toEqual(["2025-03-08", "2025-03-10"]);
});
