import { toDay } from "../../../domain/days";
import { isListedOn, lookOn, weekProgressOn } from "../../../domain/habits/day";
import { withMark } from "../../../domain/habits/log";
import {
  DONE,
  EXTRA,
  MISSED,
  OFF,
  OPEN,
  SPARE,
  isWaitingOn,
  stateOn,
} from "../../../domain/habits/states";
import { figuresOf, logged, march, seenOn } from "../../../test/habits";

const monWedFri = {
  scheduleType: "weekdays",
  weekdays: [1, 3, 5],
  timesPerWeek: 1,
  targetPerDay: 1,
};
const weekly = (timesPerWeek) => ({
  scheduleType: "timesPerWeek",
  weekdays: [],
  timesPerWeek,
  targetPerDay: 1,
});
const day = (dayOfMonth) => toDay(march(dayOfMonth));
const january = (dayOfMonth) => `2027-01-${String(dayOfMonth).padStart(2, "0")}`;

const paused = { pauses: [{ from: march(5), to: march(9) }] };
const nowDaily = { earlierPlans: [{ until: march(16), ...monWedFri }] };
const fromFriday = { ...weekly(3), startDate: march(7) };
const fridayOn = [8, 9, 10, 12, 17, 18, 20, 22, 24];
const nowTwice = { ...weekly(2), earlierPlans: [{ until: march(19), ...weekly(3) }] };

test.each`
  habit                        | fields        | completed                | skipped | seen  | done | due   | streak
  ${"daily"}                   | ${{}}         | ${[3, 5, 6]}             | ${[]}   | ${7}  | ${3} | ${4}  | ${2}
  ${"daily, done today"}       | ${{}}         | ${[3, 5, 6, 7]}          | ${[]}   | ${7}  | ${4} | ${5}  | ${3}
  ${"daily, with a skip"}      | ${{}}         | ${[3, 5, 6]}             | ${[4]}  | ${7}  | ${3} | ${3}  | ${3}
  ${"daily, with a pause"}     | ${paused}     | ${[3, 4, 10]}            | ${[]}   | ${11} | ${3} | ${3}  | ${3}
  ${"Mon/Wed/Fri"}             | ${monWedFri}  | ${[3, 4, 5, 7]}          | ${[]}   | ${9}  | ${3} | ${3}  | ${3}
  ${"Mon/Wed/Fri, then daily"} | ${nowDaily}   | ${[3, 5, 7, 10, 12, 14]} | ${[]}   | ${17} | ${6} | ${6}  | ${6}
  ${"3 a week"}                | ${fromFriday} | ${fridayOn}              | ${[]}   | ${26} | ${8} | ${9}  | ${4}
  ${"3 a week"}                | ${fromFriday} | ${fridayOn}              | ${[]}   | ${30} | ${8} | ${10} | ${0}
  ${"3 a week"}                | ${fromFriday} | ${fridayOn}              | ${[]}   | ${31} | ${8} | ${11} | ${0}
  ${"3 a week, then 2"}        | ${nowTwice}   | ${[3, 5, 7, 10, 12, 14]} | ${[]}   | ${21} | ${6} | ${6}  | ${6}
`(
  "$habit, seen on March $seen: $done of $due, $streak in a row",
  ({ fields, completed, skipped, seen, done, due, streak }) => {
    const history = seenOn(march(seen), logged(fields, completed.map(march), skipped.map(march)));
    expect(figuresOf(history)).toMatchObject({ done, due, streak });
  },
);

test("3 a week is kept by three days early in one week and three late in the next", () => {
  const habit = logged({ ...weekly(3), startDate: january(4) }, [4, 5, 6, 15, 16, 17].map(january));
  expect(figuresOf(seenOn(january(17), habit))).toMatchObject({ consistency: 100, streak: 6 });
});

test("a week that is under way does not break a weekly streak", () => {
  const history = seenOn(
    january(13),
    logged({ ...weekly(2), startDate: january(4) }, [5, 7, 11].map(january)),
  );
  expect(figuresOf(history).streak).toBe(3);
  expect(weekProgressOn(history, toDay(january(13)), 1)).toEqual({ completed: 1, needed: 2 });
});

test("a Sunday counts toward the week that the week's first day puts it in", () => {
  const habit = logged({ ...weekly(2), startDate: january(4) }, [january(10)]);
  const completedAround = (dayOfMonth, weekStart) =>
    weekProgressOn(seenOn(january(16), habit, weekStart), toDay(january(dayOfMonth)), weekStart)
      .completed;

  expect([completedAround(4, 1), completedAround(16, 1)]).toEqual([1, 0]);
  expect([completedAround(4, 0), completedAround(16, 0)]).toEqual([0, 1]);
});

test("a weekly habit's days are spare, then missed; once it is met, off or extra", () => {
  const { states } = seenOn(march(17), logged(weekly(3), [3, 10, 11, 12, 14].map(march)));
  expect([...states.slice(0, 7)]).toEqual([DONE, SPARE, SPARE, SPARE, SPARE, MISSED, MISSED]);
  expect([...states.slice(7)]).toEqual([DONE, DONE, DONE, OFF, EXTRA, OFF, OFF, OPEN]);
});

test("a day is completed by the target that was in force on it", () => {
  const earlierPlans = [{ ...weekly(1), scheduleType: "daily", until: march(3), targetPerDay: 2 }];
  const twoEachDay = withMark(
    withMark(logged({ targetPerDay: 8, earlierPlans }), day(3), 2),
    day(4),
    2,
  );
  const history = seenOn(march(5), twoEachDay);

  expect([...history.states]).toEqual([DONE, MISSED, OPEN]);
  expect(lookOn(history, day(4))).toBe("partly");
});

test("a check-in before the start moves the start back, and its undo moves it forward", () => {
  const early = withMark(logged({ startDate: march(6) }, [march(6)]), day(3), 1);
  expect(figuresOf(seenOn(march(7), early))).toMatchObject({ done: 2, due: 4 });
  expect(figuresOf(seenOn(march(7), withMark(early, day(3), 0)))).toMatchObject({
    done: 1,
    due: 1,
  });
});

test("with no due days there is no consistency, rather than 0%", () => {
  expect(figuresOf(seenOn(march(3), logged({}))).consistency).toBeNull();
});

test("a check-in that lies after today, as after a flight west, is kept", () => {
  const history = seenOn(march(4), logged({}, [3, 4, 5].map(march)));
  expect(stateOn(history, day(5))).toBe(EXTRA);
});

test("a habit is listed when it is due, skipped or done for the week, and not on a rest day", () => {
  const gym = seenOn(march(7), logged(monWedFri, [], [march(5)]));
  const swim = seenOn(march(7), logged(weekly(1), [march(3)]));

  expect([3, 4, 5].map((date) => isListedOn(gym, day(date)))).toEqual([true, false, true]);
  expect(isListedOn(swim, day(7))).toBe(true);
});

test("a weekly habit waits on no day ahead until its next week begins", () => {
  const history = seenOn(march(4), logged(weekly(2), [3, 4].map(march)));
  expect([4, 5, 9, 10].map((date) => isWaitingOn(history, day(date), 1))).toEqual([
    false,
    false,
    false,
    true,
  ]);
});
