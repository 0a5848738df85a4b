import { toDay } from "../../../domain/days";
import { moodLinkOf } from "../../../domain/habits/moodLink";
import { logged, march, seenOn } from "../../../test/habits";

// Done on the 3rd to the 7th, missed on the 8th to the 12th, skipped on the 13th, open on the 14th.
const history = seenOn(march(14), logged({}, [3, 4, 5, 6, 7].map(march), [march(13)]));
const ratedFromThe3rd = (ratings) =>
  new Map(ratings.map((rating, i) => [toDay(march(3 + i)), rating]));

test("done days are compared with missed ones; a skipped day and today are in neither", () => {
  expect(moodLinkOf(history, ratedFromThe3rd([8, 7, 9, 8, 7, 5, 6, 4, 5, 6, 1, 1]))).toMatchObject({
    done: { average: 7.8, days: 5 },
    notDone: { average: 5.2, days: 5 },
    isReady: true,
  });
});

test("with fewer than five rated days on a side, it says how many more it needs", () => {
  expect(moodLinkOf(history, ratedFromThe3rd([8, 7, 9, 8, 7, 5, 6]))).toMatchObject({
    done: { daysNeeded: 0 },
    notDone: { daysNeeded: 3 },
    isReady: false,
  });
});
