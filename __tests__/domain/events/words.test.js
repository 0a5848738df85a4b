import { createDateFormats } from "../../../domain/dateFormats";
import { toDay } from "../../../domain/days";
import { nearestOccurrence } from "../../../domain/events/occurrences";
import {
  briefTextOn,
  howFarText,
  repeatText,
  whenText,
  yearsText,
} from "../../../domain/events/words";
import { anEvent } from "../../../test/records";

const formats = createDateFormats({ languageTag: "en-US", uses24HourClock: true });
const TODAY = toDay("2025-03-03");
const nearest = (start, fields) => nearestOccurrence(anEvent("Any", start, fields), TODAY);

test.each([
  ["birthday", "2024-06-01", "1st birthday"],
  ["birthday", "2003-06-01", "22nd birthday"],
  ["birthday", "2003-01-01", "23rd birthday"],
  ["birthday", "1914-06-01", "111th birthday"],
  ["anniversary", "2013-03-03", "12th anniversary"],
  ["birthday", "2025-06-01", null],
  ["trip", "2013-06-01", null],
])("a yearly %s from %s is next the %s", (category, start, text) => {
  expect(yearsText(nearest(start, { category, recurrence: "yearly" }))).toBe(text);
});

test.each([
  ["2025-03-03", null, "Mon, Mar 3", "today"],
  ["2025-03-04", null, "Tue, Mar 4", "tomorrow"],
  ["2025-03-15", "2025-04-02", "Mar 15 – Apr 2", "in 12 days"],
  ["2024-12-30", "2025-03-03", "Dec 30, 2024 – Mar 3, 2025", "under way"],
  ["2025-02-27", "2025-03-02", "Feb 27 – Mar 2", "yesterday"],
  ["2024-09-01", "2024-09-03", "Sep 1 – Sep 3, 2024", "6 months ago"],
  ["2023-03-10", null, "Fri, Mar 10, 2023", "1 year ago"],
  ["2015-03-03", null, "Tue, Mar 3, 2015", "10 years ago"],
])("%s to %s reads as %s, %s", (start, endDate, when, distance) => {
  const occurrence = nearest(start, { endDate });
  expect(whenText(occurrence, TODAY, formats)).toBe(when);
  expect(howFarText(occurrence, TODAY)).toBe(distance);
});

test.each([
  ["daily", "2025-03-04", "2025-04-01", "Every day until Apr 1, 2025"],
  ["weekly", "2025-03-04", null, "Every Tuesday"],
  ["monthly", "2025-03-28", null, "Every month on the 28th"],
  ["monthly", "2025-03-31", null, "Every month on the 31st (or the last day of a shorter month)"],
  ["yearly", "2025-03-29", null, "Every year on Mar 29"],
])("%s from %s until %s reads as %s", (recurrence, startDate, recurrenceEnd, text) => {
  expect(repeatText({ recurrence, startDate, recurrenceEnd }, formats)).toBe(text);
});

test("an anniversary with a time shows both the time and its years", () => {
  const brief = (fields) =>
    briefTextOn(nearest("2013-03-03", { recurrence: "yearly", ...fields }), TODAY, formats);
  expect(brief({ category: "other" })).toBe("All day");
  expect(brief({ category: "anniversary" })).toBe("12th anniversary");
  expect(brief({ category: "anniversary", allDay: false, time: "19:00" })).toBe(
    "19:00 · 12th anniversary",
  );
});
