// Every figure of a period, read through SQLite, against a naive count over the plain records.
import dayjs from "dayjs";
import { sampleJournal } from "../../../dev/samples";
import { createChance } from "../../../dev/samples/chance";
import { toDate, toDay } from "../../../domain/days";
import { startsIn } from "../../../domain/events/occurrences";
import { historyOf } from "../../../domain/habits/states";
import { totalOf } from "../../../domain/lists";
import { ALL_TIME, periodOf } from "../../../domain/periods";
import { breakdownOf } from "../../../domain/stats/breakdown";
import { overallMood, ratingCountsOf } from "../../../domain/stats/mood";
import {
  habitSubject,
  placeSubject,
  tagSubject,
  weekdaySubjects,
} from "../../../domain/stats/subjects";
import { trendOf } from "../../../domain/stats/trend";
import { habitsQuery } from "../../../storage/habits";
import { moodDaysQuery, writtenDaysQuery } from "../../../storage/moodDays";
import { photoCountsQuery } from "../../../storage/photos";
import { openTestJournal, stored } from "../../../test/journal";

const TODAY = "2025-03-12";
const GRAINS = { week: "day", month: "day", year: "week", all: "month" };
const STEPS = { daily: "day", weekly: "week", monthly: "month", yearly: "year" };
const spelled = (moment) => moment.format("YYYY-MM-DD");

function naiveMood(entries) {
  const tenths = entries.reduce((sum, { rating }) => sum + 10 * rating, 0);
  return { days: entries.length, average: Math.round(tenths / entries.length) / 10 };
}

function naiveMoodsBy(entries, keysOf) {
  const groups = {};
  for (const entry of entries) keysOf(entry).forEach((key) => (groups[key] ??= []).push(entry));
  return Object.fromEntries(Object.entries(groups).map(([key, group]) => [key, naiveMood(group)]));
}

function naiveStarts({ startDate, recurrence, recurrenceEnd }) {
  if (recurrence === "none") return [startDate];
  const dates = [];
  for (let date = startDate; date <= (recurrenceEnd ?? TODAY);) {
    dates.push(date);
    date = spelled(dayjs(startDate).add(dates.length, STEPS[recurrence]));
  }
  return dates;
}

test.each([1, 2, 3, 4])(
  "the figures of random journal %i agree with a naive count",
  async (seed) => {
    const chance = createChance(seed);
    const weekStart = chance.between(0, 6);
    const records = sampleJournal({
      today: TODAY,
      seed,
      days: 500,
      habits: 4,
      photos: 150,
      events: 20,
    });
    const journal = await openTestJournal({ records });
    const histories = (await stored(journal, habitsQuery)).map((logged) =>
      historyOf(logged, { today: TODAY, weekStart }),
    );
    const targetOf = (habitId) => records.habits.find(({ id }) => id === habitId).targetPerDay;
    const completed = records.checkIns.filter(({ habitId, count }) => count >= targetOf(habitId));

    for (const [unit, grain] of Object.entries(GRAINS)) {
      const someDay = toDay(chance.oneOf(records.entries).date);
      const range = unit === "all" ? ALL_TIME : periodOf(unit, someDay, weekStart);
      const [first, last] = [toDate(range.from), toDate(range.to)];
      const isIn = (date) => date >= first && date <= last;
      const entries = records.entries.filter(({ date }) => isIn(date));
      const rated = entries.filter(({ rating }) => rating !== null);
      const moodDays = await stored(journal, moodDaysQuery(range));
      const { ratings } = moodDays;

      expect(overallMood(ratings)).toMatchObject(naiveMood(rated));
      ratingCountsOf(ratings).forEach((count, index) =>
        expect(count).toBe(rated.filter(({ rating }) => rating === index + 1).length),
      );

      const pointOf = ({ date }) => {
        let start = dayjs(date).startOf(grain === "month" ? "month" : "day");
        while (grain === "week" && start.day() !== weekStart) start = start.subtract(1, "day");
        return [isIn(spelled(start)) ? spelled(start) : first];
      };
      const points = trendOf(ratings, range, grain, weekStart)
        .filter(({ average }) => average !== null)
        .map(({ from, days, average }) => [toDate(from), { days, average }]);
      expect(Object.fromEntries(points)).toEqual(naiveMoodsBy(rated, pointOf));

      const cuts = [
        [records.tags.map((tag) => tagSubject(tag, moodDays)), ({ tagIds }) => tagIds],
        [
          records.locations.map((location) => placeSubject(location, moodDays)),
          ({ locationId }) => (locationId ? [locationId] : []),
        ],
        [
          histories.map((history) => habitSubject(history, range)),
          ({ date }) => completed.filter((one) => one.date === date).map(({ habitId }) => habitId),
        ],
        [
          weekdaySubjects(moodDays.ratings, { formats: journal.formats, weekStart }),
          ({ date }) => [dayjs(date).day()],
        ],
      ];
      for (const [subjects, keysOf] of cuts) {
        const rows = breakdownOf(subjects, ratings, "highest").map(
          ({ subject, mood: { days, average } }) => [subject.id, { days, average }],
        );
        const averages = rows.map(([, { average }]) => average);
        expect(Object.fromEntries(rows)).toEqual(naiveMoodsBy(rated, keysOf));
        expect(averages).toEqual([...averages].sort((a, b) => b - a));
      }

      expect(totalOf(await stored(journal, photoCountsQuery(range)))).toBe(
        records.photos.filter(({ entryDate }) => isIn(entryDate)).length,
      );
      expect([...(await stored(journal, writtenDaysQuery(range)))].map(toDate).sort()).toEqual(
        entries.filter(({ noteHtml }) => noteHtml).map(({ date }) => date),
      );
      const begun = startsIn(records.events, { ...range, to: Math.min(range.to, toDay(TODAY)) });
      expect(totalOf(begun.map(({ times }) => times))).toBe(
        records.events.flatMap(naiveStarts).filter((date) => isIn(date) && date <= TODAY).length,
      );
    }
  },
);
