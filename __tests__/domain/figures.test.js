import { averageOf, percentOf } from "../../domain/figures";

test("averages round half up from the exact sum", () => {
  expect([averageOf(87, 20), averageOf(23, 20), averageOf(20, 3), averageOf(0, 0)]).toEqual([
    4.4,
    1.2,
    6.7,
    null,
  ]);
});

test("percentages are whole, and there is none of nothing", () => {
  expect([percentOf(1, 8), percentOf(2, 3), percentOf(0, 4), percentOf(0, 0)]).toEqual([
    13,
    67,
    0,
    null,
  ]);
});
