import * as fc from "fast-check";
import { shiftDate, toDay } from "../../../domain/days";
import { pausedHabit, resumedHabit, revisedHabit } from "../../../domain/habits/changes";
import { SKIPPED, markOn, withMark } from "../../../domain/habits/log";
import { planOf } from "../../../domain/habits/plans";
import { stateOn } from "../../../domain/habits/states";
import { daysIn } from "../../../domain/periods";
import { figuresOf, logged, march, seenOn } from "../../../test/habits";

const SEEDED = { seed: 20250303, numRuns: 200 };

const aPlan = fc.record({
  scheduleType: fc.constantFrom("daily", "weekdays", "timesPerWeek"),
  weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 }),
  timesPerWeek: fc.integer({ min: 1, max: 7 }),
  targetPerDay: fc.integer({ min: 1, max: 3 }),
});
const ofHabit = (change) => (one, today) => ({ log: one.log, habit: change(one, today) });
const aChange = fc.oneof(
  aPlan.map((plan) => ofHabit((one, today) => revisedHabit(one, plan, today))),
  fc.constantFrom(ofHabit(pausedHabit), ofHabit(resumedHabit), (one, today) =>
    withMark(one, toDay(today), SKIPPED),
  ),
);
const aTick = fc.tuple(fc.nat(10), fc.nat(3)).map(
  ([daysAgo, count]) =>
    (one, today) =>
      withMark(one, toDay(today) - daysAgo, count),
);

/** A habit after up to 60 ticks and changes. Between two, days pass, or a flight west takes one back. */
const aLife = fc
  .tuple(
    aPlan,
    fc.nat(6),
    fc.array(fc.tuple(fc.integer({ min: -1, max: 3 }), fc.oneof(aTick, aTick, aChange)), {
      maxLength: 60,
      size: "max",
    }),
  )
  .map(([plan, weekStart, steps]) =>
    steps.reduce(
      (life, [days, step]) => {
        const today = shiftDate(life.today, days);
        return { weekStart, today, one: step(life.one, today) };
      },
      { weekStart, today: march(3), one: logged(plan) },
    ),
  );

test("consistency stays within 0 and 100%, and no streak passes the best or the days done", () => {
  const holds = ({ one, today, weekStart }) => {
    const { consistency, streak, best, done } = figuresOf(seenOn(today, one, weekStart));
    expect(consistency ?? 0).toBeGreaterThanOrEqual(0);
    expect(consistency ?? 0).toBeLessThanOrEqual(100);
    expect(streak).toBeLessThanOrEqual(best);
    expect(best).toBeLessThanOrEqual(done);
  };
  fc.assert(fc.property(aLife, holds), SEEDED);
});

test("a new schedule, a pause, its end or a skip leaves every earlier day as it was", () => {
  const holds = ({ one, today, weekStart }, change) => {
    const past = daysIn({ from: toDay(today) - 200, to: toDay(today) - 1 });
    const [before, after] = [one, change(one, today)].map((each) => seenOn(today, each, weekStart));
    expect(past.map((day) => stateOn(after, day))).toEqual(past.map((day) => stateOn(before, day)));
  };
  fc.assert(fc.property(aLife, aChange, holds), SEEDED);
});

test("a tick and then its undo restores every figure, also before the start", () => {
  const holds = ({ one, today, weekStart }, daysAgo) => {
    const day = toDay(today) - daysAgo;
    const undone = withMark(withMark(one, day, 3), day, markOn(one.log, day));
    expect(figuresOf(seenOn(today, undone, weekStart))).toEqual(
      figuresOf(seenOn(today, one, weekStart)),
    );
  };
  fc.assert(fc.property(aLife, fc.nat(120), holds), SEEDED);
});

test("archiving pauses from today, or from tomorrow if today is completed", () => {
  expect(pausedHabit(logged({}), march(7)).pauses).toEqual([{ from: march(7), to: null }]);
  expect(pausedHabit(logged({}, [march(7)]), march(7)).pauses).toEqual([
    { from: march(8), to: null },
  ]);
});

test("an archive or a new schedule that is taken back on the same day leaves no trace", () => {
  const { habit, log } = logged({});
  const archived = pausedHabit({ habit, log }, march(7));
  const harder = revisedHabit({ habit, log }, { ...planOf(habit), targetPerDay: 2 }, march(7));

  expect(resumedHabit({ habit: archived, log }, march(7))).toEqual(habit);
  expect(revisedHabit({ habit: harder, log }, planOf(habit), march(7))).toEqual(habit);
});
