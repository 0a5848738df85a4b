import { aCheckIn, aHabit, aLocation, aPhoto, aTag, anEntry, anEvent } from "../records";
import { expect, test } from "./fixtures";

const walk = aHabit("Walk", { startDate: "2027-01-04" });
const mood = (page, rating) => page.getByRole("img", { name: new RegExp(`^${rating} of 10`) });

test("a day shows all that it holds, and the empty one before it invites a rating", async ({
  app,
  page,
}) => {
  const [family, porto] = [aTag("family"), aLocation("Porto")];
  const entry = anEntry("2027-01-09", {
    rating: 8,
    noteHtml: "<p>Lunch by the <b>river</b>.</p>",
    tagIds: [family.id],
    locationId: porto.id,
    bookmarked: true,
  });
  await app.start({
    path: "/day/2027-01-09",
    records: {
      entries: [entry],
      tags: [family],
      locations: [porto],
      habits: [walk],
      checkIns: [aCheckIn(walk, entry.date)],
      events: [anEvent("Concert", entry.date)],
      photos: [aPhoto(entry.date)],
    },
  });
  await expect(app.heading("3 days ago")).toBeVisible();
  await expect(mood(page, 8)).toBeVisible();
  for (const words of ["Lunch by the river.", "family", "Porto", "Concert"]) {
    await expect(page.getByText(words, { exact: true })).toBeVisible();
  }
  await expect(page.getByRole("button", { name: /photo/i })).toBeVisible();
  await expect(app.button("Bookmark")).toHaveAttribute("aria-pressed", "true");
  await expect(app.checkIn("Walk")).toBeChecked();

  await app.button("Previous day").click();
  await expect(app.checkIn("Walk")).not.toBeChecked();
  await app.rating(5).click();
  await expect(mood(page, 5)).toBeVisible();
  expect(await app.query("SELECT date FROM entries WHERE rating = 5")).toEqual([
    { date: "2027-01-08" },
  ]);
  await app.button("Undo").click();
  await expect(app.heading("How was this day?")).toBeVisible();

  await app.button("Edit").click();
  await expect(page).toHaveURL(/\/entry\/2027-01-08/);
});

test("a future day shows its events and offers another, but no rating or check-in", async ({
  app,
  page,
}) => {
  await app.start({
    path: "/day/2027-01-24",
    records: { habits: [walk], events: [anEvent("Dentist", "2027-01-24")] },
  });
  await expect(app.heading("In 12 days")).toBeVisible();
  await expect(page.getByText("Dentist")).toBeVisible();
  await expect(app.rating(5).or(app.checkIn("Walk")).or(app.button("Edit"))).toHaveCount(0);

  await app.button("Add an event").click();
  await expect(page).toHaveURL(/\/event\/new\?date=2027-01-24/);

  await app.restart("/day/2027-02-30");
  await expect(app.heading("Nothing here")).toBeVisible();
});

test("a stored day that lies after today is shown", async ({ app, page }) => {
  const entry = anEntry("2027-01-13", { rating: 8, noteHtml: "<p>Before the flight.</p>" });
  await app.start({
    path: "/day/2027-01-13",
    records: { entries: [entry], habits: [walk], checkIns: [aCheckIn(walk, entry.date)] },
  });
  await expect(mood(page, 8)).toBeVisible();
  await expect(page.getByText("Before the flight.")).toBeVisible();
  await expect(page.getByText("Done", { exact: true })).toBeVisible();
  await expect(app.checkIn("Walk")).toHaveCount(0);
});

test("On this day recalls earlier years, and opens one", async ({ app, page }) => {
  const entries = [
    anEntry("2026-01-12", { noteHtml: "<p>First snow.</p>" }),
    anEntry("2022-01-12", { rating: 9, noteHtml: "<p>Got the keys.</p>" }),
  ];
  await app.start({ records: { entries } });
  await expect(app.button("1 year ago First snow.")).toBeVisible();
  await app.button("1 more").click();
  await page.getByRole("button", { name: /5 years ago Got the keys/ }).click();
  await expect(app.heading("5 years ago")).toBeVisible();

  await app.button("Back").click();
  await app.button("Previous day").click();
  await expect(app.heading("On this day")).toBeHidden();
});

test("after a gap, a welcome offers its days, a tap for each", async ({ app, page }) => {
  await app.start({ records: { entries: [anEntry("2027-01-08", { rating: 5 })] } });
  await app.button("Fill them in").click();
  const sheet = page.getByRole("dialog", { name: "While you were away" });
  await sheet.getByRole("group", { name: "January 11" }).locator(app.rating(7)).click();
  await sheet.getByRole("group", { name: "January 9" }).locator(app.rating(3)).click();
  await expect(sheet.getByText("2 of 3 days rated")).toBeVisible();
  await app.button("Done").click();

  await expect(app.heading("Today")).toBeVisible();
  await expect(app.heading("Welcome back")).toBeHidden();
  expect(await app.query("SELECT date, rating FROM entries ORDER BY date")).toEqual([
    { date: "2027-01-08", rating: 5 },
    { date: "2027-01-09", rating: 3 },
    { date: "2027-01-11", rating: 7 },
  ]);
});
