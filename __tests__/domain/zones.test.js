import { instantAt } from "../../domain/zones";

test.each([
  ["Asia/Kathmandu", "2027-01-12", "00:00", "2027-01-11T18:15Z"],
  ["Pacific/Kiritimati", "2027-01-12", "08:00", "2027-01-11T18:00Z"],
  ["Pacific/Auckland", "2027-09-26", "08:00", "2027-09-25T19:00Z"],
  // Skipped, so it comes at 03:30. Then repeated, so it comes the first time.
  ["America/New_York", "2027-03-14", "02:30", "2027-03-14T07:30Z"],
  ["America/New_York", "2027-11-07", "01:30", "2027-11-07T05:30Z"],
])("in %s, %s at %s is %s", (timeZone, date, time, instant) => {
  expect(instantAt({ date, time }, timeZone)).toEqual(new Date(instant));
});
