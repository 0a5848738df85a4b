import { shiftDate } from "../../domain/days";
import { aHabit, anEntry } from "../records";
import { expect, test } from "./fixtures";

const SEVEN = { hex: "#B5D84A", css: "rgb(181, 216, 74)" };
const walk = aHabit("Walk", { startDate: "2027-01-12" });

test("Acceptance 1, Rating a day: the month and Year in Pixels show its colour", async ({
  app,
  page,
}) => {
  await app.start();
  await app.button("Skip").click();
  await expect(app.button("Save")).toBeDisabled();
  await app.rating(7).click();
  await app.button("Save").click();
  expect(await app.query("SELECT date, rating, status FROM entries")).toEqual([
    { date: "2027-01-12", rating: 7, status: "complete" },
  ]);

  await app.tab("Calendar").click();
  await expect(page.getByRole("button", { name: /January 12.*7 of 10/ })).toHaveCSS(
    "background-color",
    SEVEN.css,
  );
  await app.tab("Year").click();
  const pixels = page.getByRole("img", { name: /^Year in Pixels.*1 day rated/ });
  await expect(pixels.locator(`path[fill="${SEVEN.hex}"]`)).toBeVisible();
});

test("Acceptance 2, Check-in creates a draft", async ({ app, page }) => {
  await app.start({ records: { habits: [walk] } });
  await app.checkIn("Walk").click();

  await expect(app.checkIn("Walk")).toBeChecked();
  await expect(page.getByText("1 in a row")).toBeVisible();
  expect(await app.query("SELECT date, status FROM entries")).toEqual([
    { date: "2027-01-12", status: "draft" },
  ]);
});

test("Acceptance 12, Theme: a dark device gets dark colours and the same moods", async ({
  app,
  page,
}) => {
  await page.emulateMedia({ colorScheme: "dark" });
  await app.start({ records: { entries: [anEntry("2027-01-12", { rating: 7 })] } });
  await expect(app.heading("Today")).toHaveCSS("color", "rgb(245, 245, 244)");
  await expect(app.rating(6)).toHaveCSS("background-color", "rgb(47, 47, 50)");
  await expect(app.rating(7)).toHaveCSS("background-color", SEVEN.css);

  await page.emulateMedia({ colorScheme: "light" });
  await expect(app.heading("Today")).toHaveCSS("color", "rgb(23, 23, 26)");
  await expect(app.rating(7)).toHaveCSS("background-color", SEVEN.css);
});

test("the rating and five habits are in view without scrolling", async ({ app }) => {
  const habits = ["Walk", "Water", "Read", "Swim", "Floss"].map((name) => aHabit(name));
  await app.start({ records: { habits } });
  await expect(app.rating(1)).toBeInViewport({ ratio: 1 });
  await expect(app.checkIn("Floss")).toBeInViewport({ ratio: 1 });
});

test("past days can be reached and rated, and the future cannot", async ({ app, page }) => {
  await app.start({ records: {} });
  await expect(app.button("Next day")).toBeDisabled();
  await app.button("Previous day").click();
  await expect(app.heading("Yesterday")).toBeVisible();
  await app.rating(4).click();

  await app.button("Monday, January 11").click();
  await page.getByLabel("Date", { exact: true }).fill("2026-12-25");
  await app.button("Done").click();
  await app.rating(9).click();
  await app.button("Return to today").click();

  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  expect(await app.query("SELECT date, rating FROM entries ORDER BY date")).toEqual([
    { date: "2026-12-25", rating: 9 },
    { date: "2027-01-11", rating: 4 },
  ]);
});

test("a rating can be cleared, and that can be undone", async ({ app }) => {
  await app.start({ records: {} });
  await app.rating(3).click();
  await app.button("Clear rating").click();
  await expect(app.rating(3)).not.toBeChecked();
  await app.button("Undo").click();
  await expect(app.rating(3)).toBeChecked();
});

test("a day that is rated here and saved in the editor shows as saved", async ({ app }) => {
  await app.start({ records: {} });
  await app.rating(7).click();
  await app.button("Write").click();
  await app.note().waitFor();
  await app.button("Save").click();
  await expect(app.button("Saved")).toBeVisible();
});

test("fifty rapid taps leave exactly the last state, and one entry", async ({ app, page }) => {
  await app.start({ records: { habits: [walk] } });
  await app.checkIn("Walk").waitFor();
  const steps = await Promise.all(
    (await page.getByRole("radio").all()).map((step) => step.boundingBox()),
  );
  const tick = await app.checkIn("Walk").boundingBox();
  for (let turn = 0; turn < 25; turn++) {
    for (const { x, y } of [steps[turn % 10], tick]) await page.mouse.click(x + 20, y + 20);
  }

  expect(await app.query("SELECT rating FROM entries")).toEqual([{ rating: 5 }]);
  expect(await app.query("SELECT count FROM checkIns")).toEqual([{ count: 1 }]);
  await expect(app.rating(5)).toBeChecked();
  await expect(app.checkIn("Walk")).toBeChecked();
});

test("on a full disk a tick says so, and the screen goes back to what is stored", async ({
  app,
  page,
}) => {
  await app.start({ records: { habits: [walk] } });
  await app.setPhone({ disk: "full" });
  await app.checkIn("Walk").click();

  await expect(page.getByRole("alert")).toContainText("could not be saved");
  await expect(app.checkIn("Walk")).not.toBeChecked();
});

test("a journal that cannot be read at start is an error, and nothing is lost", async ({
  app,
  page,
}) => {
  const entries = Array.from({ length: 400 }, (_, i) =>
    anEntry(shiftDate("2027-01-12", -i), { rating: 6 }),
  );
  await app.start({ records: { entries } });
  await expect(app.rating(6)).toBeChecked();
  await app.restart("/", { disk: "unreadable" });
  await expect(page.getByRole("alert")).toContainText("Your journal could not be opened");

  await app.setPhone({ disk: "ok" });
  await app.button("Try again").click();
  await expect(app.rating(6)).toBeChecked();
  expect(await app.query("SELECT count(*) AS days FROM entries")).toEqual([{ days: 400 }]);
});

test.describe("with a disk that fails later", () => {
  test.use({ expectedErrors: /disk is unreadable/ });

  test("a screen that cannot be read says so, and can try again", async ({ app, page }) => {
    await app.start({ records: { entries: [anEntry("2027-01-12", { rating: 7 })] } });
    await expect(app.rating(7)).toBeChecked();
    await app.tab("Calendar").click();
    await page.getByRole("button", { name: /January 12.*7 of 10/ }).waitFor();
    await app.setPhone({ disk: "unreadable" });
    await app.tab("Week").click();
    await expect(page.getByRole("alert")).toContainText("This could not be shown");

    await app.setPhone({ disk: "ok" });
    await app.button("Try again").click();
    await expect(page.getByRole("button", { name: /January 12.*7 of 10/ })).toBeVisible();
  });
});

test("a tick redraws its own row and the total, and nothing else", async ({ app, page }) => {
  await app.start({ records: { habits: [walk, aHabit("Read"), aHabit("Swim")] } });
  await page.getByText("Prompt", { exact: true }).waitFor();
  const changed = await app.checkIn("Walk").evaluateHandle((tick) => {
    const texts = new Set();
    const note = ({ target }) =>
      tick.parentElement.contains(target) || texts.add(target.textContent);
    const everything = { subtree: true, childList: true, attributes: true, characterData: true };
    new MutationObserver((changes) => changes.forEach(note)).observe(document.body, everything);
    return texts;
  });

  await app.checkIn("Walk").click();
  expect(await app.query("SELECT count FROM checkIns")).toEqual([{ count: 1 }]);
  expect(await changed.evaluate((texts) => [...texts])).toEqual(["1 of 3 done"]);
});
