import { toDate, toDay } from "../../domain/days";
import { timelineDays } from "../../domain/calendar/timeline";
import { latestEntryDaysQuery } from "../../storage/calendar";
import { openTestJournal, stored } from "../../test/journal";
import { aPhoto, aTag, anEntry, anEvent } from "../../test/records";

const tag = aTag("work");
const records = {
  tags: [tag],
  photos: [aPhoto("2025-03-08")],
  entries: [
    anEntry("2025-03-10", { rating: 7, status: "draft" }),
    anEntry("2025-03-09", { status: "draft" }),
    anEntry("2025-03-08"),
    anEntry("2025-03-04", { tagIds: [tag.id] }),
    anEntry("2019-06-01", { noteHtml: "<p>Long ago</p>" }),
  ],
};
const events = [
  anEvent("Trip", "2025-03-04", { endDate: "2025-03-05" }),
  anEvent("Fair", "2018-01-15", { recurrence: "yearly", recurrenceEnd: "2020-12-31" }),
  anEvent("Still to come", "2025-03-11"),
];
const TIMELINE = [
  ...["2025-03-10", "2025-03-08", "2025-03-05", "2025-03-04"],
  ...["2020-01-15", "2019-06-01", "2018-01-15"],
];

test("however much of the timeline is read, it is the start of the whole", async () => {
  const journal = await openTestJournal({ records });
  const today = toDay("2025-03-10");
  for (let count = 1; count <= TIMELINE.length + 1; count++) {
    const latest = await stored(journal, latestEntryDaysQuery(today, count));
    expect(timelineDays(latest, events, today).map(toDate)).toEqual(TIMELINE.slice(0, count));
  }
});

test.each([
  [["2023-02-01"], "2025-03-10", ["2024-05-05", "2023-05-05", "2023-02-01", "1962-05-05"]],
  [[], "2025-03-10", ["2024-05-05", "1962-05-05"]],
  [[], "1990-05-31", ["1990-05-05", "1962-05-05"]],
])("with entries on %j, a birthday of 1962 seen from %s gives %j", (dates, last, timeline) => {
  const birthday = anEvent("Mum", "1962-05-05", { recurrence: "yearly" });
  const latest = { entryDays: dates.map(toDay), count: 60 };
  expect(timelineDays(latest, [birthday], toDay(last)).map(toDate)).toEqual(timeline);
});
