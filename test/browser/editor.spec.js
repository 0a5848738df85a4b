import { aCheckIn, aHabit, aPhoto, aTag, anEntry } from "../records";
import { expect, test } from "./fixtures";

const TODAY = "2027-01-12";
const entries = (app, columns) => app.query(`SELECT ${columns} FROM entries`);

test("Acceptance 3, Invalid rating: it is rejected and Save is disabled", async ({ app, page }) => {
  await app.start({ records: { entries: [anEntry(TODAY, { rating: 6, status: "draft" })] } });
  await app.button("Write").click();

  for (const typed of ["0", "11", "7.5", "abc"]) {
    await app.textbox("Rating").fill(typed);
    await expect(page.getByText("Use a whole number from 1 to 10.")).toBeVisible();
    await app.textbox("Rating").blur();
    await expect(app.button("Save")).toBeDisabled();
    expect(await entries(app, "rating")).toEqual([{ rating: 6 }]);
  }

  await app.textbox("Rating").fill("9");
  expect(await entries(app, "rating")).toEqual([{ rating: 6 }]);
  await app.button("Save").click();
  await expect(app.button("Saved")).toBeVisible();
  expect(await entries(app, "rating, status")).toEqual([{ rating: 9, status: "complete" }]);
});

test("a formatted note alone can be saved, and Today shows it", async ({ app, page }) => {
  await app.start({ records: {} });
  await app.button("Write").click();
  await app.note().click();
  await expect(app.button("Save")).toBeDisabled();
  expect(await entries(app, "date")).toEqual([]);

  await app.button("Heading").click();
  await page.keyboard.type("Tuesday");
  await expect(app.button("Heading")).toHaveAttribute("aria-pressed", "true");
  await page.keyboard.type("\nI <3 a < b ");
  await app.button("Bold").click();
  await app.button("Italic").click();
  await page.keyboard.type("truly");
  await expect(app.button("Bold")).toHaveAttribute("aria-pressed", "true");
  await expect(app.button("Heading")).toHaveAttribute("aria-pressed", "false");
  await page.keyboard.press("Enter");
  await app.button("Bullets").click();
  await page.keyboard.type("Soup");
  await app.button("Bookmark").click();
  await app.button("Save").click();

  await expect(app.button("Bookmarked")).toBeVisible();
  await app.button("Tuesday I <3 a < b truly Soup").click();
  await expect(app.note().locator("h2")).toHaveText("Tuesday");
  await expect(app.note().locator("b i, i b").first()).toHaveText("truly");
  await expect(app.note().locator("li")).toHaveText("Soup");
  expect(await entries(app, "rating, status")).toEqual([{ rating: null, status: "complete" }]);
});

test("prompts become headings under the text that is there", async ({ app, page }) => {
  await app.start({ records: { entries: [anEntry(TODAY, { noteHtml: "<p>Rain.</p>" })] } });
  const card = page.getByRole("button", { name: /^Prompt:/ });
  const first = await card.getAttribute("aria-label");
  await app.button("Shuffle prompt").click();
  await expect(card).not.toHaveAttribute("aria-label", first);
  const shuffled = (await card.getAttribute("aria-label")).replace("Prompt: ", "");

  await card.click();
  await expect(app.note()).toBeFocused();
  await page.keyboard.type("Tea.");
  await app.button("Add a prompt").click();
  await app.tab("Bullets").click();
  await app.button("Three things that went well").click();
  await expect(app.note()).toBeFocused();
  await page.keyboard.type("Bread");
  await expect(app.note().locator("h2")).toHaveText([shuffled, "Three things that went well"]);
  await app.button("Save").click();

  await expect(app.button("Saved")).toBeVisible();
  expect(await entries(app, "noteText, promptId")).toEqual([
    {
      noteText: `Rain.\n${shuffled}\nTea.\nThree things that went well\nBread`,
      promptId: "bullet-1",
    },
  ]);
});

test("Delete asks first, and leaves the day's check-ins", async ({ app, page }) => {
  const [walk, work] = [aHabit("Walk"), aTag("work")];
  await app.start({
    records: {
      entries: [anEntry(TODAY, { rating: 4, tagIds: [work.id] })],
      tags: [work],
      photos: [aPhoto(TODAY), aPhoto(TODAY)],
      habits: [walk],
      checkIns: [aCheckIn(walk, TODAY)],
    },
  });
  await app.button("Write").click();
  await app.note().pressSequentially("Gone soon");
  await app.button("Delete entry").click();
  await expect(page.getByRole("dialog")).toContainText(
    "Its rating, note, 2 photos and tag will be gone for good. The day’s check-ins stay",
  );
  await app.button("Cancel").click();
  expect(await entries(app, "rating")).toEqual([{ rating: 4 }]);

  await app.button("Delete entry").click();
  await app.button("Delete").click();
  await expect(app.checkIn("Walk")).toBeChecked();
  await page.clock.runFor(3000);
  expect(await entries(app, "date")).toEqual([]);
});

test("a day that does not exist, or has not come, has no editor", async ({ app }) => {
  await app.start({ records: {}, path: "/entry/2027-02-30" });
  await expect(app.heading("Nothing here")).toBeVisible();
  for (const screen of ["note", "camera"]) {
    await app.restart(`/${screen}/2027-01-13`);
    await expect(app.heading("Nothing here")).toBeVisible();
  }
});
