import * as fc from "fast-check";
import { toDate, toDay } from "../../../domain/days";
import {
  nearestOccurrence,
  occurrencesByDay,
  occurrencesIn,
} from "../../../domain/events/occurrences";
import { anEvent } from "../../../test/records";

const range = (from, to) => ({ from: toDay(from), to: toDay(to) });
const spansIn = (event, from, to) =>
  occurrencesIn([event], range(from, to)).map((one) => [toDate(one.from), toDate(one.to)]);
const startsIn = (...args) => spansIn(...args).map(([start]) => start);

test("a short month shifts nothing after it, and each occurrence keeps the first one's length", () => {
  const event = anEvent("Rent", "2025-01-31", { endDate: "2025-02-02", recurrence: "monthly" });
  expect(spansIn(event, "2025-02-03", "2025-03-31")).toEqual([
    ["2025-02-28", "2025-03-02"],
    ["2025-03-31", "2025-04-02"],
  ]);
});

test("February 29 falls on the 28th until the next leap year", () => {
  const event = anEvent("Birthday", "2024-02-29", { recurrence: "yearly" });
  expect(startsIn(event, "2027-01-01", "2028-12-31")).toEqual(["2027-02-28", "2028-02-29"]);
});

test("the recurrence end is the last day on which an occurrence may start", () => {
  const weekend = { endDate: "2025-03-09", recurrence: "weekly" };
  const until = (recurrenceEnd) => anEvent("Away", "2025-03-07", { ...weekend, recurrenceEnd });
  expect(spansIn(until("2025-03-14"), "2025-03-16", "2025-12-31")).toEqual([
    ["2025-03-14", "2025-03-16"],
  ]);
  expect(spansIn(until("2025-03-13"), "2025-03-10", "2025-12-31")).toEqual([]);
});

test("a daily event begun in 1960 gives the days in view and no others", () => {
  const event = anEvent("Tea", "1960-01-01", { recurrence: "daily" });
  expect(startsIn(event, "2025-03-03", "2025-03-04")).toEqual(["2025-03-03", "2025-03-04"]);
});

test("a day lists what is under way, then all-day events, then the rest by time", () => {
  const events = [
    anEvent("Dinner", "2025-03-04", { allDay: false, time: "19:00" }),
    anEvent("Swim", "2025-03-04", { allDay: false, time: "07:30" }),
    anEvent("Pancakes", "2025-03-04", { time: "23:00" }),
    anEvent("Trip", "2025-03-01", { endDate: "2025-03-05" }),
  ];
  const byDay = occurrencesByDay(events, range("2025-03-04", "2025-03-09"));
  expect([...byDay].map(([day, all]) => [toDate(day), all.map((one) => one.event.title)])).toEqual([
    ["2025-03-04", ["Trip", "Pancakes", "Swim", "Dinner"]],
    ["2025-03-05", ["Trip"]],
  ]);
});

describe("against a walk through every day", () => {
  const RUNS = { seed: 7, numRuns: 300 };

  function startsOn({ startDate, recurrence, recurrenceEnd }, day) {
    const [first, now, next] = [startDate, toDate(day), toDate(day + 1)].map((at) => new Date(at));
    if (recurrenceEnd !== null && now > new Date(recurrenceEnd)) return false;
    const isItsDay =
      now.getUTCDate() === first.getUTCDate() ||
      (now.getUTCDate() < first.getUTCDate() && next.getUTCDate() === 1);
    return {
      none: +now === +first,
      daily: true,
      weekly: now.getUTCDay() === first.getUTCDay(),
      monthly: isItsDay,
      yearly: isItsDay && now.getUTCMonth() === first.getUTCMonth(),
    }[recurrence];
  }

  function walk(event, lastDay) {
    const extraDays = toDay(event.endDate ?? event.startDate) - toDay(event.startDate);
    const found = [];
    for (let day = toDay(event.startDate); day <= lastDay; day++) {
      if (startsOn(event, day)) found.push({ event, from: day, to: day + extraDays });
    }
    return found;
  }

  const awkward = ["1968-02-29", "1969-12-31", "2023-01-30", "2024-01-31", "2096-02-29"];
  const cases = fc
    .record({
      first: fc.oneof(fc.constantFrom(...awkward.map(toDay)), fc.integer({ min: -4e3, max: 3e4 })),
      recurrence: fc.constantFrom("none", "daily", "weekly", "monthly", "yearly"),
      lasts: fc.option(fc.nat(40)),
      repeatsFor: fc.option(fc.nat(1200), { freq: 2 }),
      seenAfter: fc.oneof(fc.integer({ min: -40, max: 40 }), fc.nat(1500)),
      seenFor: fc.oneof(fc.nat(6), fc.nat(366)),
    })
    .map(({ first, recurrence, lasts, repeatsFor, seenAfter, seenFor }) => {
      const after = (days) => (days === null ? null : toDate(first + days));
      const fields = { recurrence, endDate: after(lasts), recurrenceEnd: after(repeatsFor) };
      const from = first + seenAfter;
      return { event: anEvent("Any", toDate(first), fields), from, to: from + seenFor };
    });

  test("a range holds the same occurrences", () => {
    const agrees = ({ event, from, to }) => {
      const walked = walk(event, to).filter((one) => one.to >= from);
      expect(occurrencesIn([event], { from, to })).toEqual(walked);
    };
    fc.assert(fc.property(cases, agrees), RUNS);
  });

  test("the nearest occurrence is the first that is not over, or else the last", () => {
    const agrees = ({ event, from }) => {
      const walked = walk(event, from + 366);
      const nearest = walked.find((one) => one.to >= from) ?? walked.at(-1);
      expect(nearestOccurrence(event, from)).toEqual(nearest);
    };
    fc.assert(fc.property(cases, agrees), RUNS);
  });
});
