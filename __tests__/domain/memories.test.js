import { distanceText } from "../../domain/distance";

test.each([
  ["2025-03-10", "Today"],
  ["2025-03-09", "Yesterday"],
  ["2025-03-11", "Tomorrow"],
  ["2025-03-22", "In 12 days"],
  ["2025-01-11", "58 days ago"],
  ["2025-01-10", "2 months ago"],
  ["2024-03-11", "11 months ago"],
  ["2024-03-10", "1 year ago"],
  ["2027-03-10", "In 2 years"],
])("seen on 2025-03-10, %s is %j", (date, text) => {
  expect(distanceText(date, "2025-03-10")).toBe(text);
});
