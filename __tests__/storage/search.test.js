import { sampleJournal } from "../../dev/samples";
import { toDate } from "../../domain/days";
import { moodLinkOf } from "../../domain/habits/moodLink";
import { historyOf } from "../../domain/habits/states";
import { ALL_TIME } from "../../domain/periods";
import { filtersOf } from "../../domain/search/filters";
import { readRatings } from "../../storage/entries";
import { habitsQuery } from "../../storage/habits";
import { searchQuery } from "../../storage/search";
import { march } from "../../test/habits";
import { openTestJournal, stored } from "../../test/journal";
import { aCheckIn, aHabit, aLocation, aPhoto, aTag, anEntry } from "../../test/records";

const CALENDAR = { today: "2025-03-10", weekStart: 1 };

const search = (journal, params, rows = { start: 0, end: 30 }) =>
  stored(journal, searchQuery(filtersOf(params), CALENDAR, rows));
const daysOfMonth = (days) => [...days].map((day) => Number(toDate(day).slice(8)));

describe("text", () => {
  const NOTES = {
    1: "<p>Coffee at the Café Été</p>",
    2: "<p>It was <b>un</b>believable</p><ul><li>Soup</li><li>Bed</li></ul>",
    3: "<p>今日は東京で寿司を食べた</p>",
    4: "<p>Gave 100% to file_name</p>",
    5: "<p>Gave 1000 to filename</p>",
    6: "<p>“Don’t”, she said. Fish &amp; chips.</p>",
    7: "<p>Die Straße. ΟΔΌΣ. Москва.</p>",
    8: "<p>A cafe\u0301 with a loose accent</p>",
  };
  const entries = Object.entries(NOTES).map(([day, noteHtml]) => anEntry(march(day), { noteHtml }));

  test.each([
    ["ignores case and accents", "cafe", [8, 1]],
    ["ignores them in what is typed too", "CAFÉ", [8, 1]],
    ["folds other scripts", "strasse οδος МОСКВА", [7]],
    ["matches inside words", "offe", [1]],
    ["matches in an unspaced script", "東京", [3]],
    ["reads across formatting", "unbelievable", [2]],
    ["does not join two lines into a word", "soupbed", []],
    ["does not see tags", "<b>", []],
    ["does not see entities", "amp", []],
    ["sees what an entity stands for", "&", [6]],
    ["takes % as a character", "100%", [4]],
    ["takes _ as a character", "_", [4]],
    ["takes quotes as characters, curled or not", `"don't"`, [6]],
    ["takes SQL as text", "' OR 1=1 --", []],
    ["wants every word, in any order", " ete  coffee ", [1]],
  ])("%s", async (_, text, found) => {
    const journal = await openTestJournal({ records: { entries } });
    expect(daysOfMonth((await search(journal, { text })).days)).toEqual(found);
  });
});

describe("filters", () => {
  const [work, friends] = [aTag("work"), aTag("friends")];
  const porto = aLocation("Porto");
  const walk = aHabit("Walk");
  const records = {
    tags: [work, friends],
    locations: [porto],
    habits: [walk],
    checkIns: [
      ...[3, 5, 8].map((day) => aCheckIn(walk, march(day))),
      aCheckIn(walk, march(6), { count: 0, skipped: true }),
    ],
    photos: [aPhoto(march(7))],
    entries: [
      anEntry(march(3), { rating: 4, tagIds: [work.id], noteHtml: "<p>Rain</p>" }),
      anEntry(march(4), { rating: 8, tagIds: [work.id, friends.id], locationId: porto.id }),
      anEntry(march(5), {
        rating: 9,
        bookmarked: true,
        locationId: porto.id,
        noteHtml: "<p>No rain</p>",
      }),
      anEntry(march(6), { tagIds: [work.id], status: "draft" }),
      anEntry(march(7)),
      anEntry(march(8), { status: "draft" }),
      anEntry(march(9), { bookmarked: true, status: "draft" }),
      anEntry(march(10), { rating: 4, status: "draft" }),
    ],
  };

  test.each([
    ["a draft with only check-ins is left out", { from: march(1) }, [10, 9, 7, 6, 5, 4, 3]],
    ["a tag", { tagId: work.id }, [6, 4, 3]],
    ["two tags want both", { tagId: `${work.id},${friends.id}` }, [4]],
    ["a place", { locationId: porto.id }, [5, 4]],
    ["bookmarks", { bookmarked: "1" }, [9, 5]],
    ["two ratings want either", { rating: "4,9" }, [10, 5, 3]],
    ["rated days", { rated: "1" }, [10, 5, 4, 3]],
    ["dates include both ends", { from: march(4), to: march(6) }, [6, 5, 4]],
    ["weekday 0 is Sunday", { weekday: "0" }, [9]],
    ["written days", { written: "1" }, [5, 3]],
    ["days with photos", { photos: "1" }, [7]],
    ["a habit done", { habitId: walk.id, habitSide: "done" }, [5, 3]],
    [
      "not done is neither skipped nor today",
      { habitId: walk.id, habitSide: "notDone" },
      [9, 7, 4],
    ],
    ["the day after a tag", { tagId: work.id, nextDay: "1" }, [7, 5, 4]],
    ["the day after a place", { locationId: porto.id, nextDay: "1", rated: "1" }, [5]],
    ["the day after a habit", { habitId: walk.id, nextDay: "1", from: march(6) }, [9, 6]],
    ["all combine", { text: "rain", locationId: porto.id, rating: "9", bookmarked: "1" }, [5]],
  ])("%s", async (_, params, found) => {
    const journal = await openTestJournal({ records });
    expect(daysOfMonth((await search(journal, params)).days)).toEqual(found);
  });

  test("an unrated day is counted, but is no zero in the average", async () => {
    const results = await search(await openTestJournal({ records }), { tagId: work.id });
    expect(results).toMatchObject({ total: 3, ratedDays: 2, average: 6 });
  });
});

test("the figures cover every result, though only some rows are read", async () => {
  // Seven 5s and thirteen 4s: 87 over 20 days.
  const entries = Array.from({ length: 20 }, (_, i) =>
    anEntry(march(i + 1), { rating: i < 7 ? 5 : 4 }),
  );
  const journal = await openTestJournal({ records: { entries } });
  const results = await search(journal, { rated: "1" }, { start: 5, end: 8 });

  expect(results).toMatchObject({ total: 20, ratedDays: 20, average: 4.4 });
  expect(daysOfMonth(results.previews.keys())).toEqual([15, 14, 13]);
});

test("the days behind each side of a mood link give the link's own figures", async () => {
  const records = sampleJournal({
    today: CALENDAR.today,
    days: 120,
    habits: 8,
    photos: 0,
    events: 0,
  });
  const journal = await openTestJournal({ records });
  const ratings = await journal.database.read((db) => readRatings(db, ALL_TIME));

  expect.assertions(16);
  for (const logged of await stored(journal, habitsQuery)) {
    const link = moodLinkOf(historyOf(logged, CALENDAR), ratings);
    for (const habitSide of ["done", "notDone"]) {
      const { total, average } = await search(journal, {
        habitId: logged.habit.id,
        habitSide,
        rated: "1",
      });
      expect(link[habitSide]).toMatchObject({ days: total, average });
    }
  }
});
