import { albumRows } from "../../domain/photos/album";
import { momentOf, storedSizeOf, takenAtOf } from "../../domain/photos/picture";
import { leftOutText } from "../../domain/photos/words";

test.each([
  [3024, 4032, 1536, 2048],
  [6000, 4000, 2048, 1365],
  [2048, 2048, 2048, 2048],
  [640, 480, 640, 480],
  [20000, 2, 2048, 1],
])("%d × %d is stored as %d × %d", (width, height, ...expected) => {
  expect(storedSizeOf({ width, height })).toEqual({ width: expected[0], height: expected[1] });
});

test.each([
  ["2025:03:03 14:05:09", "2025-03-03T14:05:09"],
  ["0000:00:00 00:00:00", null],
  ["2025:03:03 25:00:00", null],
  [undefined, null],
])("the camera’s time %p is read as %p", (DateTimeOriginal, expected) => {
  expect(takenAtOf({ DateTimeOriginal })).toBe(expected);
});

test("travel does not move the time on a camera’s clock", () => {
  const inTokyo = (takenAt) => momentOf(takenAt, "Asia/Tokyo");
  expect(inTokyo("2025-03-03T22:05:00")).toEqual({ date: "2025-03-03", time: "22:05" });
  expect(inTokyo("2025-03-03T22:05:00Z")).toEqual({ date: "2025-03-04", time: "07:05" });
});

test("the album starts each month on a new row, under its heading", () => {
  const dates = ["2025-03-09", "2025-03-09", "2025-03-02", "2025-03-01", "2024-03-30"];
  const photos = dates.map((entryDate) => ({ entryDate }));
  expect(albumRows(photos, 3)).toMatchObject([
    { type: "month", date: "2025-03-09", count: 4 },
    { start: 0, end: 3 },
    { start: 3, end: 4 },
    { type: "month", date: "2024-03-30", count: 1 },
    { start: 4, end: 5 },
  ]);
});

test("pictures that were left out are named, a few for each reason", () => {
  const unreadable = [..."abcdefg"].map((name) => ({ name, reason: "unreadable" }));
  expect(leftOutText([{ name: "z", reason: "repeated" }, ...unreadable])).toBe(
    "Dayhue could not read a, b, c, d, e and 2 more. This day already has z.",
  );
});
