import { PROMPTS } from "../../../constants/prompts";
import { shiftDate } from "../../../domain/days";
import { promptOfDay } from "../../../domain/notes/prompts";

const textsOf = (prompts) => new Set(prompts.map(({ text }) => text));

test.each(["quick", "bullet", "reflect"])("there are at least twenty %s prompts", (kind) => {
  expect(textsOf(PROMPTS.filter((one) => one.kind === kind)).size).toBeGreaterThanOrEqual(20);
});

test.each(["1969-12-01", "2025-03-07"])(
  "from %s, no prompt returns until all have come",
  (date) => {
    const byDay = PROMPTS.map((_, days) => promptOfDay(shiftDate(date, days)));
    const byShuffle = PROMPTS.map((_, shuffles) => promptOfDay(date, shuffles));

    expect(textsOf(byDay).size).toBe(PROMPTS.length);
    expect(textsOf(byShuffle).size).toBe(PROMPTS.length);
  },
);
