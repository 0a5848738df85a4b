import { AxeBuilder } from "@axe-core/playwright";
import { shiftDate } from "../../domain/days";
import { march } from "../habits";
import { aCheckIn, aHabit, aLocation, aPhoto, aTag, anEntry, anEvent } from "../records";
import { expect, test } from "./fixtures";

const now = `${march(20)}T12:00Z`;
const trend = (page) => page.getByRole("img", { name: /^Mood trend/ });
const picture = (page, name) => page.getByRole("img", { name, exact: true });
const rated = (ratings, fields) =>
  Object.entries(ratings).map(([day, rating]) => anEntry(march(day), { rating, ...fields }));

/** Presses a figure, finds its days in Search, and comes back. */
async function expectDays({ app, page }, figure, summary) {
  await app.button(figure).click();
  await expect(page.getByRole("status", { name: new RegExp(`^${summary}`) })).toBeVisible();
  await app.button("Back").click();
}

test("Acceptance 6, Stats empty state: the trend appears with the third rating", async ({
  app,
  page,
}) => {
  await app.start({ now, records: { entries: rated({ 18: 5, 19: 8 }) }, path: "/stats" });
  await expect(app.heading("Rate a few days to see trends")).toBeVisible();
  await expect(page.getByText("2 of 3 days rated")).toBeVisible();
  await expect(trend(page)).toHaveCount(0);

  await app.button("Rate a day").click();
  await app.rating(7).click();
  await app.tab("Stats").click();
  await expect(trend(page)).toBeVisible();
  await expect(app.button("Average mood 6.7, 3 days")).toBeVisible();
  await expect(page.getByText("3 of 14 days rated")).toBeVisible();
});

test("under All, a journal of a few days is drawn by day", async ({ app, page }) => {
  await app.start({ now, records: { entries: rated({ 12: 5, 18: 4, 19: 8 }) }, path: "/stats" });
  await app.tab("All").click();
  await expect(page.getByText("Since March 2025")).toBeVisible();
  await expect(trend(page)).toHaveAccessibleName(
    /by day: 3 days rated, lowest 4.* \(Tue, Mar 18\)/,
  );
});

test("Acceptance 7, Tag breakdown: “work” averages 4.0, and each figure opens its own days", async ({
  app,
  page,
}) => {
  const [work, office, walk] = [aTag("work"), aLocation("Office"), aHabit("Walk")];
  const atWork = { tagIds: [work.id], locationId: office.id };
  const records = {
    tags: [work],
    locations: [office],
    habits: [walk],
    checkIns: [5, 6, 11].map((day) => aCheckIn(walk, march(day))),
    entries: [
      anEntry("2025-02-24", { rating: 4, ...atWork }),
      ...rated({ 3: 4, 4: 4, 5: 4, 11: null }, atWork),
      ...rated({ 6: 8, 7: 8, 8: 8, 9: 8, 10: 8 }),
    ],
    photos: ["2025-02-24", march(6), march(6)].map((date) => aPhoto(date, { missing: true })),
    events: [anEvent("Choir", "2025-02-25", { recurrence: "weekly" })],
  };
  await app.start({ now, records, path: "/stats" });
  const screen = { app, page };

  await expectDays(screen, "work, average 4.0 over 3 days", "3 days, average mood 4.0");
  await expectDays(
    screen,
    "Average mood 6.5, 8 days · up 2.5 on February",
    "8 days, average mood 6.5",
  );
  await expectDays(screen, "Rated 4: 3 days", "3 days, average mood 4.0");
  await app.radio("Places").click();
  await expectDays(screen, "Office, average 4.0 over 3 days", "3 days, average mood 4.0");
  await app.radio("Dailies").click();
  await expectDays(screen, "Walk, average 6.0 over 2 days", "2 days, average mood 6.0");
  await app.radio("Weekdays").click();
  await expectDays(screen, "Monday, average 6.0 over 2 days", "2 days, average mood 6.0");
  await expectDays(screen, "2 photos", "1 day, average mood 8.0");

  await app.button("Walk, 18%, 3 of 17 due days").click();
  await expect(app.heading("Mood and Walk")).toBeVisible();
  await app.button("Back").click();
  await app.button("3 events").click();
  await expect(page.getByText("3 times, last on Tue, Mar 18")).toBeVisible();
});

test("the trend is read by drag or by buttons, skips gaps, marks a tag and zooms", async ({
  app,
  page,
}) => {
  const gym = aTag("gym");
  const entries = [
    anEntry("2024-11-05", { rating: 2 }),
    anEntry("2024-11-06", { rating: 5 }),
    ...rated({ 2: 3, 19: 6 }),
    ...rated({ 10: 9 }, { tagIds: [gym.id] }),
  ];
  await app.start({ now, records: { entries, tags: [gym] }, path: "/stats" });
  const words = (text) => page.getByText(text, { exact: true });
  await expect(words("Wed, Mar 19")).toBeVisible();

  const { x, y, width } = await trend(page).boundingBox();
  await page.mouse.move(x + width - 20, y + 60);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + 60, { steps: 8 });
  await expect(words("Sun, Mar 2")).toBeVisible();
  await page.mouse.up();
  await expect(app.button("Earlier point")).toBeDisabled();
  await app.button("Later point").click();
  await expect(words("Mon, Mar 10")).toBeVisible();
  await app.button("Mark days").click();
  await app.radio("gym").click();
  await expect(words("Great · with gym")).toBeVisible();

  await app.button("Previous month").click();
  await expect(app.heading("No ratings in this month")).toBeVisible();
  await app.tab("All").click();
  await app.radio("By year").click();
  await expect(words("3 days · gym 1 time")).toBeVisible();
  await app.button("Earlier point").click();
  await app.button("Zoom in").click();
  await app.tab("Month").click();
  await expect(words("Wed, Nov 6")).toBeVisible();
  await app.tab("Year").click();
  await expect(app.button("Previous year")).toBeVisible();
  await expect(words("November 2024")).toBeVisible();
  await app.button("Zoom in").click();
  await expect(words("Wed, Nov 6")).toBeVisible();
  await expect(app.button("Average mood 3.5, 2 days")).toBeVisible();
  await app.button("Open day").first().click();
  await expect(page).toHaveURL(/day\/2024-11-06/);
});

for (const { weekStart, week, isThisWeek, row } of [
  { weekStart: 1, week: "Jan 4 – Jan 10", isThisWeek: false, row: 6 },
  { weekStart: 0, week: "Jan 10 – Jan 16", isThisWeek: true, row: 0 },
]) {
  test(`with week start ${weekStart}, a Sunday counts in ${week}`, async ({ app, page }) => {
    const swim = aHabit("Swim", {
      scheduleType: "weekdays",
      weekdays: [0],
      startDate: "2027-01-04",
    });
    const records = {
      settings: { weekStart },
      habits: [swim],
      checkIns: [aCheckIn(swim, "2027-01-10")],
      entries: [5, 9, 6].map((rating, i) => anEntry(shiftDate("2027-01-09", i), { rating })),
    };
    await app.start({ records, path: "/stats" });
    await app.tab("Week").click();
    if (!isThisWeek) await app.button("Previous week").click();
    await expect(app.button(week)).toBeVisible();
    await expect(app.button("Best day 9 of 10 Sunday")).toBeVisible();
    await expect(app.button("Swim, 100%, 1 of 1 due day")).toBeVisible();

    // January 1 is a Friday, so the first column is the week before either. A cell is 14 points.
    const position = { x: 14 * (isThisWeek ? 2 : 1) + 6, y: 18 + 14 * row + 5 };
    await picture(page, "Mood in 2027: Average 6.7 over 3 days").click({ position });
    await expect(page.getByText("9 of 10, Great")).toBeVisible();
  });
}

test("the heatmap shows each metric, and 200 tags stay easy to use", async ({ app, page }) => {
  const tags = Array.from({ length: 200 }, (_, i) => aTag(`tag ${i}`));
  const walk = aHabit("Walk", { startDate: march(16) });
  const entries = Array.from({ length: 10 }, (_, day) =>
    anEntry(march(day + 1), {
      rating: day + 1,
      noteHtml: day < 4 ? "<p>Words</p>" : "<p></p>",
      tagIds: tags.filter((_tag, i) => i % 10 === day).map(({ id }) => id),
    }),
  );
  const records = {
    tags,
    entries,
    habits: [walk],
    checkIns: [aCheckIn(walk, march(17))],
    photos: [2, 2, 3].map((day) => aPhoto(march(day), { missing: true })),
  };
  await app.start({ now, records, path: "/stats" });

  const rows = page.getByRole("button", { name: /^tag \d+, average/ });
  await expect(rows).toHaveCount(7);
  await app.button("Highest first").click();
  await app.radio("Lowest first").click();
  await expect(rows.first()).toHaveAccessibleName("tag 0, average 1.0 over 1 day");
  await app.button("Show 25 more").click();
  await expect(rows).toHaveCount(32);

  let shown = "Mood";
  for (const [metric, summary] of [
    ["Dailies done", "1 of 4 due days"],
    ["Entries written", "4 entries written"],
    ["Photos", "3 photos on 2 days"],
    ["Walk", "1 of 4 due days"],
    ["tag 199", "Used on 1 day"],
  ]) {
    await app.button(shown).click();
    await app.textbox("Find by name").fill(metric);
    await app.radio(metric).click();
    await expect(picture(page, `${metric} in 2025: ${summary}`)).toBeVisible();
    shown = metric;
  }
});

test("consistency leads to its days, even those that hold only a tick or a miss", async ({
  app,
  page,
}) => {
  const [walk, read] = [
    aHabit("Walk", { startDate: "2024-12-30" }),
    aHabit("Read", { startDate: march(18) }),
  ];
  const records = {
    habits: [walk, read],
    checkIns: [aCheckIn(walk, "2024-12-31"), aCheckIn(walk, march(18)), aCheckIn(read, march(18))],
    entries: rated({ 1: 5, 2: 5, 3: 5 }),
  };
  await app.start({ now, records, path: "/stats" });
  await app.tab("All").click();
  // Walk was due on 2 + 31 + 28 + 19 days, and Read on 2.
  await app.button("Overall, 4%, 3 of 82 due days").click();
  await app.button("2024, 50%, 1 of 2 due days").click();
  await page.getByRole("dialog", { name: "2024" }).getByRole("button", { name: "Done" }).click();
  await app.button("2025, 3%, 2 of 80 due days").click();
  await app.button("March, 10%, 2 of 21 due days").click();
  await expect(app.button("Wed, Mar 19, 0%, 0 of 2 due days")).toBeVisible();
  await app.button("Tue, Mar 18, 100%, 2 of 2 due days").click();
  await expect(page).toHaveURL(/day\/2025-03-18/);
});

test("insights put clear patterns first, open their days, and follow a new rating", async ({
  app,
  page,
}) => {
  await app.start({ sample: "year", path: "/stats" });
  const cards = page.getByRole("button", { name: /^(Clear pattern|Early hint):/ });
  await expect(cards.first()).toHaveAccessibleName(/^Clear pattern: Walk goes with better days/);
  await expect(cards.last()).toHaveAccessibleName(/^Early hint: .* may /);
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => /serious|critical/.test(impact))).toEqual([]);

  for (const name of await cards.evaluateAll((all) => all.map((card) => card.ariaLabel))) {
    const [, average, days] = name.match(/\. (\d+\.\d) on (\d+) /);
    await expectDays({ app, page }, name, `${days} days, average mood ${average}`);
  }

  const [{ count }] = await app.query("SELECT count(rating) AS count FROM entries");
  await app.tab("Today").click();
  await app.rating(7).click();
  await app.tab("Stats").click();
  await expect(page.getByText(`From all ${count + 1} days`)).toBeVisible();
});

test("an empty week that was left open shows its first rating, and loses it again", async ({
  app,
  page,
}) => {
  const entries = ["04", "05", "06"].map((day) => anEntry(`2027-01-${day}`, { rating: 5 }));
  await app.start({ records: { entries }, path: "/stats" });
  await app.tab("Week").click();
  await expect(page.getByText("Averages appear once a day")).toBeVisible();

  await app.tab("Today").click();
  await app.rating(9).click();
  // While the database is busy, Stats has the new rating but not yet the rest of the week.
  await app.query("SELECT 1");
  const busy = app.query(
    "WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n LIMIT 3e6) SELECT max(i) FROM n",
  );
  await app.tab("Stats").click();
  await busy;
  await expect(page.getByRole("button", { name: /^Best day/ })).toContainText("9 of 10");
  await expect(app.button("Rated 9: 1 day")).toBeVisible();

  await app.tab("Today").click();
  await app.button("Clear rating").click();
  await app.tab("Stats").click();
  await expect(page.getByText("Averages appear once a day")).toBeVisible();
});
