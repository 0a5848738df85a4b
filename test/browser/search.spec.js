import { shiftDate } from "../../domain/days";
import { aCheckIn, aHabit, aLocation, aTag, anEntry } from "../records";
import { expect, test } from "./fixtures";

const [work, friends] = [aTag("work"), aTag("friends")];
const porto = aLocation("Porto");
const walk = aHabit("Walk", { startDate: "2027-01-04" });
const records = {
  tags: [work, friends],
  locations: [porto],
  habits: [walk],
  checkIns: [aCheckIn(walk, "2027-01-04")],
  entries: [
    anEntry("2026-12-20", { rating: 9, tagIds: [work.id], locationId: porto.id }),
    anEntry("2027-01-04", {
      rating: 4,
      tagIds: [work.id],
      locationId: porto.id,
      noteHtml: "<p>The <b>Café</b> was shut.</p>",
    }),
    anEntry("2027-01-05", {
      rating: 9,
      tagIds: [work.id],
      locationId: porto.id,
      noteHtml: "<p>Two cafeterias.</p>",
    }),
    anEntry("2027-01-06", {
      rating: 6,
      tagIds: [work.id, friends.id],
      bookmarked: true,
      noteHtml: "<p>A cat.</p>",
    }),
  ],
};

const summary = (page) => page.getByRole("status", { name: /^[\d,]+ days?,/ });
const results = (page) => page.getByRole("group", { name: "Results" });
const option = (page, name) => page.getByRole("checkbox", { name });

test("results follow the typing, mark the match, and keep up with an edit", async ({
  app,
  page,
}) => {
  await app.start({ records });
  await app.button("Search").click();
  await expect(app.heading("Find a day")).toBeVisible();
  await expect(app.textbox("Search your notes")).toBeFocused();

  await page.keyboard.type("ca");
  await expect(summary(page)).toHaveAccessibleName("3 days, average mood 6.3 over 3 rated days");
  await page.keyboard.type("fe");
  await expect(summary(page)).toHaveAccessibleName("2 days, average mood 6.5 over 2 rated days");
  const match = results(page).getByText("Café", { exact: true });
  await expect(match).not.toHaveCSS("background-color", "rgba(0, 0, 0, 0)");

  await match.click();
  await app.button("Bookmark").click();
  await app.button("Back").click();
  await app.button("Bookmarks").click();
  await expect(summary(page)).toHaveAccessibleName("1 day, average mood 4.0 over 1 rated day");
});

test("the sheets' filters combine", async ({ app, page }) => {
  await app.start({ records, path: "/search" });
  for (const [sheet, choice, found] of [
    ["Tags", "work", "4 days"],
    ["Place", "Porto", "3 days"],
    ["Rating", "9 of 10", "2 days"],
    ["Dates", "Last year", "1 day"],
  ]) {
    await app.button(sheet).click();
    await option(page, choice).click();
    await expect(page.getByText(`${found} found`)).toBeVisible();
    await app.button("Done").click();
  }
  await expect(results(page).getByRole("button", { name: /Dec 20, 2026/ })).toBeVisible();
});

test("each filter of a link is a chip that comes off", async ({ app, page }) => {
  const link = new URLSearchParams({
    tagId: work.id,
    locationId: porto.id,
    habitId: walk.id,
    habitSide: "done",
    nextDay: 1,
    rating: "8,9",
    rated: 1,
    from: "2027-01-01",
    to: "2027-01-31",
    weekday: 2,
    written: 1,
    photos: 1,
  });
  const remove = (title) => app.button(`${title}, remove filter`).click();
  await app.start({ records, path: `/search?${link}` });
  await expect(app.heading("No days found")).toBeVisible();

  await remove("With photos");
  await expect(summary(page)).toHaveAccessibleName("1 day, average mood 9.0 over 1 rated day");
  for (const title of [
    "The day after",
    "Walk done",
    "Rated 8–9",
    "Tuesday",
    "January 2027",
    "With a note",
    "With a rating",
    "work",
  ]) {
    await remove(title);
  }
  await expect(summary(page)).toHaveAccessibleName("3 days, average mood 7.3 over 3 rated days");
  await remove("Porto");
  await expect(app.heading("Find a day")).toBeVisible();

  await app.restart("/search?tagId=gone");
  await expect(app.heading("Nothing here")).toBeVisible();
});

test("a word that no note has offers the tag of that name", async ({ app, page }) => {
  await app.start({ records, path: "/search?text=friend" });
  await expect(app.heading("No days found")).toBeVisible();
  await app.button("friends").click();
  await expect(summary(page)).toHaveAccessibleName(/^1 day,/);
});

test("a long list is read as it scrolls, and keeps its place until the search changes", async ({
  app,
  page,
}) => {
  const entries = Array.from({ length: 70 }, (_, i) =>
    anEntry(shiftDate("2027-01-11", -i), { noteHtml: `<p>Swim number ${i + 1}.</p>` }),
  );
  await app.start({ records: { entries }, path: "/search?text=swi" });
  await expect(summary(page)).toHaveAccessibleName("70 days, none rated");

  await summary(page).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(page.getByText("Swim number 70.")).toBeInViewport({ timeout: 500 });
  }).toPass({ intervals: [50] });
  await page.getByText("Swim number 70.").click();
  await expect(app.button("Edit")).toBeVisible();
  await app.button("Back").click();
  await expect(page.getByText("Swim number 69.")).toBeInViewport();

  await app.textbox("Search your notes").fill("swim");
  await expect(page.getByText("Swim number 1.")).toBeInViewport();
  await expect(summary(page)).toBeInViewport();
});
