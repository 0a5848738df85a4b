import { insightsOf, moodDaysOf } from "../../../dev/insights";
import { createChance } from "../../../dev/samples/chance";
import { shiftDate } from "../../../domain/days";
import { logged, march, seenOn } from "../../../test/habits";
import { aLocation, aTag, anEntry } from "../../../test/records";

const dateAt = (index) => shiftDate(march(3), index);

/** The insights of `length` days from a Monday. `dayAt(index)` gives `{ rating, tags, place, walk }`. */
function insightsOver(length, dayAt) {
  const days = Array.from({ length }, (_, index) => ({ date: dateAt(index), ...dayAt(index) }));
  const entries = days.map(({ date, rating, tags = {}, place = null }) =>
    anEntry(date, {
      rating,
      tagIds: Object.keys(tags).filter((name) => tags[name]),
      locationId: place,
    }),
  );
  const moodDays = moodDaysOf(entries);
  const named = (daysById, make) => [...daysById.keys()].map((id) => make(id, { id }));
  const walked = days.filter(({ walk }) => walk).map(({ date }) => date);
  return insightsOf(
    {
      moodDays,
      tags: named(moodDays.daysByTag, aTag),
      locations: named(moodDays.daysByPlace, aLocation),
      histories: [seenOn(dateAt(length), logged({}, walked))],
    },
    1,
  );
}

const ofKind = (insights, kind) => insights.filter((insight) => insight.kind === kind);
const clearOnes = (insights) =>
  insights
    .filter(({ strength }) => strength === "clear")
    .map(({ kind, subject }) => `${kind} ${subject}`);
const around = (chance, level) => Math.min(10, Math.max(1, Math.round(level + chance.bell())));

test("insights begin at 14 rated days, and an early one is worded as a hint", () => {
  const dayAt = (index) => ({ rating: { 5: 9, 12: 8 }[index] ?? 5 });
  expect(insightsOver(13, dayAt)).toEqual([]);
  expect(insightsOver(14, dayAt)).toMatchObject([
    {
      kind: "weekday",
      strength: "hint",
      text: "Saturday may be your best day. 8.5 on 2 Saturdays, against 5.5 overall.",
      filters: { weekday: 6, rated: 1 },
    },
  ]);
});

test("a tag’s lift is its average minus the overall one, from 3 uses", () => {
  // 10, 10, 8, 8, 8 and fifteen 4s come to 104 over 20 days.
  const insights = insightsOver(20, (index) => ({
    rating: [10, 10, 8, 8, 8][index] ?? 4,
    tags: { twice: index < 2, thrice: index >= 2 && index < 5, often: index >= 2 && index < 8 },
  }));
  expect(ofKind(insights, "tag")).toMatchObject([
    { subject: "thrice", value: 2.8, evidence: "8.0 on 3 days with it, against 5.2 overall." },
  ]);
});

test("a habit is compared with the days it was let go, 5 or more of each", () => {
  const walking = (days) => (index) => ({ rating: index < days ? 8 : 6, walk: index < days });
  expect(ofKind(insightsOver(14, walking(10)), "habit")).toEqual([]);
  expect(ofKind(insightsOver(14, walking(9)), "habit")).toMatchObject([
    { subject: "Walk", value: 2, evidence: "8.0 on 9 days with it, 6.0 on 5 without." },
  ]);
});

test("a journal that never varies has no insight", () => {
  const dayAt = (index) => ({ rating: 7, tags: { work: index % 3 === 0 }, walk: index % 2 === 0 });
  expect(insightsOver(60, dayAt)).toEqual([]);
});

test("each kind of real link is found, and clear patterns come before hints", () => {
  const chance = createChance("kinds");
  let wasEarly = false;
  const insights = insightsOver(365, () => {
    const [friends, ill, early, walk, park] = [1, 2, 3, 4, 5].map(() => chance.happens(0.3));
    const rating = around(chance, 5 + friends - 1.5 * ill + walk + park + wasEarly);
    wasEarly = early;
    return { rating, tags: { friends, ill, early }, walk, place: park ? "Park" : null };
  });
  expect(clearOnes(insights.slice(0, 5))).toEqual([
    "habit Walk",
    "tag friends",
    "place Park",
    "lower ill",
    "nextDay early",
  ]);
  expect(insights[4]).toMatchObject({
    claim: "“early” goes with a better next day",
    filters: { tagId: "early", nextDay: 1, rated: 1 },
  });
  expect(insights.slice(5)).toMatchObject([{ kind: "weekday", strength: "hint" }]);
});

test("a rare tag with the highest lift does not hide a clear one", () => {
  const chance = createChance("rare");
  const insights = insightsOver(200, (index) => {
    const [friends, party] = [chance.happens(0.3), index % 71 === 0];
    return { rating: party ? 10 : around(chance, 5 + 1.5 * friends), tags: { friends, party } };
  });
  expect(ofKind(insights, "tag")).toMatchObject([
    { subject: "friends", strength: "clear" },
    { subject: "party", strength: "hint" },
  ]);
});

test("a weekend tag gets no credit for the weekend", () => {
  const chance = createChance("weekend");
  const insights = insightsOver(365, (index) => {
    const isWeekend = index % 7 >= 5;
    const tags = { always: isWeekend, mostly: chance.happens(isWeekend ? 0.7 : 0.05) };
    return { rating: around(chance, isWeekend ? 8 : 5), tags };
  });
  expect(clearOnes(insights)).toEqual([expect.stringMatching(/^weekday (Saturday|Sunday)$/)]);
});

test("a tag taken up in happier years gets no credit for them", () => {
  const chance = createChance("years");
  const insights = insightsOver(1440, (index) => ({
    rating: around(chance, 4 + index / 500),
    tags: { podcast: index > 800 && chance.happens(0.8) },
  }));
  expect(clearOnes(insights)).toEqual([]);
});

test("a holiday lifts its own days, and is not said to lift the next", () => {
  const chance = createChance("holiday");
  const insights = insightsOver(730, (index) => {
    const holiday = index % 23 < 6;
    return { rating: around(chance, holiday ? 8 : 5), tags: { holiday } };
  });
  expect(clearOnes(insights)).toEqual(["tag holiday"]);
});

test("something that lifts its own day can lift the next as well", () => {
  const chance = createChance("both");
  let [drift, wasOut] = [0, false];
  const insights = insightsOver(730, () => {
    const out = chance.happens(0.3);
    drift = 0.7 * drift + chance.bell();
    const rating = Math.min(10, Math.max(1, Math.round(5 + drift + out + 0.6 * wasOut)));
    wasOut = out;
    return { rating, tags: { out } };
  });
  expect(clearOnes(insights)).toEqual(["tag out", "nextDay out"]);
});
