import { blankEvent, choosingCategory } from "../../../domain/events/choices";

test.each([
  ["appointment", "none", ["birthday"], "yearly"],
  ["appointment", "none", ["birthday", "anniversary"], "yearly"],
  ["appointment", "none", ["birthday", "trip"], "none"],
  ["appointment", "monthly", ["anniversary", "trip"], "monthly"],
  ["birthday", "yearly", ["other"], "yearly"],
  ["birthday", "none", ["anniversary"], "none"],
])("from %s and %s, choosing %j leaves the repeat at %s", (category, recurrence, taps, left) => {
  const stored = { ...blankEvent("2025-03-03"), category, recurrence };
  const choose = (event, tapped) => ({ ...event, ...choosingCategory(event, tapped, stored) });
  expect(taps.reduce(choose, stored)).toMatchObject({ category: taps.at(-1), recurrence: left });
});
