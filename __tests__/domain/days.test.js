import { createDateFormats } from "../../domain/dateFormats";
import { isDate, shiftDate, toDate, toDay, weekdayOf } from "../../domain/days";
import { monthOf, weekOf } from "../../domain/periods";
import { wallClockAt } from "../../domain/zones";

const datesOf = ({ from, to }) => [toDate(from), toDate(to)];

test("weekdays are right before 1970 too", () => {
  expect(["1936-01-01", "1969-12-28", "2025-03-03"].map((date) => weekdayOf(toDay(date)))).toEqual([
    3, 0, 1,
  ]);
});

test("only days that exist are dates", () => {
  const values = ["2024-02-29", "2025-02-29", "2025-13-01", "2025-3-3", "0025-03-03", null];
  expect(values.filter(isDate)).toEqual(["2024-02-29"]);
});

test("days and months cross a leap day and a year's end", () => {
  expect(shiftDate("2024-12-31", 1)).toBe("2025-01-01");
  expect(datesOf(monthOf(toDay("2024-02-10")))).toEqual(["2024-02-01", "2024-02-29"]);
});

test("a Sunday's week follows the week's first day", () => {
  expect(datesOf(weekOf(toDay("2027-01-10"), 1))).toEqual(["2027-01-04", "2027-01-10"]);
  expect(datesOf(weekOf(toDay("2027-01-10"), 0))).toEqual(["2027-01-10", "2027-01-16"]);
});

test("one instant is two dates in two zones", () => {
  const instant = new Date("2027-02-09T16:05:00Z");
  expect(wallClockAt(instant, "Asia/Singapore")).toEqual({ date: "2027-02-10", time: "00:05" });
  expect(wallClockAt(instant, "America/Los_Angeles")).toEqual({
    date: "2027-02-09",
    time: "08:05",
  });
});

test("dates and times are spelled as the device spells them", () => {
  const american = createDateFormats({ languageTag: "en-US", uses24HourClock: false });
  const british = createDateFormats({ languageTag: "en-GB", uses24HourClock: true });

  expect([american.short("2025-03-03"), british.short("2025-03-03")]).toEqual(["Mar 3", "3 Mar"]);
  expect(american.nearby("2024-03-03", "2025-03-03", "short")).toBe("Mar 3, 2024");
  expect(american.time("21:05")).toMatch(/^9:05\sPM$/);
  expect(british.time("21:05")).toBe("21:05");
});

test.each([
  ["th-TH", "มีนาคม 2025"],
  ["en-US-u-ca-persian", "March 2025"],
])("a phone set to %s still names the Gregorian month", (languageTag, name) => {
  const formats = createDateFormats({ languageTag });
  expect(formats.monthAndYear("2025-03-03").replace("ค.ศ. ", "")).toBe(name);
});
