import { createDateFormats } from "../../../domain/dateFormats";
import { asksNothing, filtersOf, withChanges } from "../../../domain/search/filters";
import { describeFilters } from "../../../domain/search/words";
import { aTag } from "../../../test/records";

const work = aTag("work");
const KNOWN = {
  tags: [work],
  locations: [],
  habits: [],
  formats: createDateFormats({ languageTag: "en-US" }),
  today: "2025-03-10",
};

test.each([
  { from: "2025-02-30" },
  { rating: "0" },
  { rating: "7.5" },
  { weekday: "7" },
  { weekday: "" },
  { habitSide: "sometimes" },
  { text: "a".repeat(201) },
])("a link with %j makes no sense", (params) => {
  expect(filtersOf(params)).toBeNull();
});

test("spaces ask for nothing, and Sundays for something", () => {
  expect(asksNothing(filtersOf({ text: "  " }))).toBe(true);
  expect(asksNothing(filtersOf({ weekday: "0" }))).toBe(false);
});

test("the day after goes with the tag that it followed", () => {
  const filters = filtersOf({ tagId: work.id, nextDay: "1" });
  expect(withChanges(filters, { ratings: [3] }).nextDay).toBe(true);
  expect(withChanges(filters, { tagIds: [] }).nextDay).toBe(false);
});

test.each([
  [{ rating: "9,2,8,7" }, "Rated 2, 7–9"],
  [{ from: "2024-01-01", to: "2024-12-31" }, "2024"],
  [{ from: "2024-02-01", to: "2024-02-29" }, "February 2024"],
  [{ from: "2025-03-03", to: "2025-03-09" }, "Mar 3 – Mar 9"],
  [{ from: "2024-03-03" }, "From Mar 3, 2024"],
  [{ to: "2025-03-03" }, "Until Mar 3"],
])("%j reads %j", (params, title) => {
  expect(describeFilters(filtersOf(params), KNOWN)).toMatchObject([{ title }]);
});

test.each(["tagId", "locationId", "habitId"])("an unknown %s cannot be described", (name) => {
  expect(describeFilters(filtersOf({ [name]: "gone" }), KNOWN)).toBeNull();
});
