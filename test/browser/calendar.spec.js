import { shiftDate } from "../../domain/days";
import { aCheckIn, aHabit, aPhoto, anEntry, anEvent } from "../records";
import { expect, test } from "./fixtures";

const walk = aHabit("Walk", { startDate: "2027-01-10" });
const sunday = {
  habits: [walk],
  checkIns: [aCheckIn(walk, "2027-01-10")],
  entries: [anEntry("2027-01-10", { rating: 8, noteHtml: "<p>First snow</p><p>Soup</p>" })],
  photos: [aPhoto("2027-01-10")],
  events: [anEvent("Market", "2027-01-10")],
};
const SUNDAY =
  "Sunday, January 10, 8 of 10, Really good, 1 photo, 1 event: Market, 1 of 1 Dailies done";

test("every view brings a day's rating, photo, event and Dailies together", async ({
  app,
  page,
}) => {
  await app.start({ records: sunday, path: "/calendar" });
  await expect(app.button(SUNDAY)).toBeVisible();

  await app.tab("Timeline").click();
  await expect(
    app.button(/^Sunday, January 10 1 of 1 Dailies 8 of 10.*First snow Soup Market/),
  ).toBeVisible();

  await app.tab("Year").click();
  await app.button("Months").click();
  await app
    .button("January 2027, average 8.0 over 1 day, 1 photo, 1 event, Dailies 50% done")
    .click();
  await app.button(SUNDAY).click();
  await expect(page).toHaveURL("/day/2027-01-10");
});

for (const [weekStart, stepsBack, week] of [
  [1, 1, "Jan 4 – Jan 10"],
  [0, 0, "Jan 10 – Jan 16"],
]) {
  test(`with weeks that start on day ${weekStart}, a Sunday's check-in is in ${week}`, async ({
    app,
    page,
  }) => {
    await app.start({ records: { ...sunday, settings: { weekStart } }, path: "/calendar" });
    const rowOf = async (day) => (await day.boundingBox()).y;
    const neighbour = app.button(weekStart === 1 ? /January 4,/ : /January 16,/);
    expect(await rowOf(app.button(SUNDAY))).toBe(await rowOf(neighbour));

    await app.tab("Week").click();
    if (stepsBack) await app.button("Previous week").click();
    await expect(app.button(week)).toBeVisible();
    await expect(app.button(SUNDAY)).toBeVisible();
    await expect(page.getByText("First snow", { exact: true })).toBeVisible();
  });
}

test("a swipe turns the month, the views keep the place, and one tap returns", async ({
  app,
  page,
}) => {
  await app.start({ records: {}, path: "/calendar" });
  const { x, y } = await app.button(/January 12, today/).boundingBox();
  await page.mouse.move(x + 20, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(app.button("December 2026")).toBeVisible();

  await app.tab("Year").click();
  await app.button("Previous year").click();
  await app.tab("Week").click();
  await expect(app.button("Dec 8 – Dec 14, 2025")).toBeVisible();
  await app.button("Return to today").click();
  await expect(app.button("Jan 11 – Jan 17")).toBeVisible();
  await expect(app.button("Return to today")).toBeHidden();
});

test("the timeline reads on to the first day, and the month follows it there", async ({
  app,
  page,
}) => {
  const entries = Array.from({ length: 130 }, (_, index) =>
    anEntry(shiftDate("2026-09-01", index), { noteHtml: `<p>Page ${index + 1}</p>` }),
  );
  await app.start({ records: { entries }, path: "/calendar" });
  await app.tab("Timeline").click();
  await page.getByText("Page 130").hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(page.getByText("Page 1", { exact: true })).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await expect(app.button("September 2026")).toBeVisible();
  await app.tab("Month").click();
  await app.button("Next month").click();
  await app.tab("Timeline").click();
  await expect(app.button(/^Sat, Oct 31, 2026.*Page 61/)).toBeInViewport();
});

test("a day rated while the timeline is open comes into view at its top", async ({ app }) => {
  const entries = Array.from({ length: 20 }, (_, index) =>
    anEntry(shiftDate("2027-01-11", -index), { rating: 5 }),
  );
  await app.start({ records: { entries }, path: "/calendar" });
  await app.tab("Timeline").click();
  await expect(app.button(/^Monday, January 11 5 of 10/)).toBeVisible();
  await app.tab("Today").click();
  await app.rating(9).click();
  await app.tab("Calendar").click();
  await expect(app.button(/^Tuesday, January 12 9 of 10/)).toBeInViewport({ ratio: 1 });
});
