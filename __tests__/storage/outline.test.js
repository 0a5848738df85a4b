import { rateDay } from "../../actions/entries";
import { eraseEntry } from "../../actions/eraseEntry";
import { toDate, toDay } from "../../domain/days";
import { ALL_TIME } from "../../domain/periods";
import { ratingsIn } from "../../domain/stats/ratings";
import { outlineQuery } from "../../storage/outline";
import { march } from "../../test/habits";
import { openTestJournal } from "../../test/journal";
import { anEntry } from "../../test/records";

const listed = (ratings) => [...ratings].map(([day, rating]) => `${toDate(day)}: ${rating}`);

test("the outline follows every write though no screen watches it, and stays in order", async () => {
  const entries = [3, 4, 5, 7].map((day) => anEntry(march(day), { rating: day }));
  const journal = await openTestJournal({ records: { entries } });
  await journal.queries.preload(outlineQuery);

  await rateDay(journal, march(1), 9);
  await rateDay(journal, march(3), 2);
  await rateDay(journal, march(5), null);
  await eraseEntry(journal, march(7));
  await journal.database.read(() => {});

  const { ratings, first, last } = journal.queries.watch(outlineQuery).getState().value;
  expect([toDate(first), toDate(last)]).toEqual([march(1), march(5)]);
  expect(listed(ratingsIn(ratings, ALL_TIME))).toEqual([
    "2025-03-01: 9",
    "2025-03-03: 2",
    "2025-03-04: 4",
  ]);
  expect(listed(ratingsIn(ratings, { from: toDay(march(2)), to: toDay(march(3)) }))).toEqual([
    "2025-03-03: 2",
  ]);
});
