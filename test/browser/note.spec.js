import { anEntry } from "../records";
import { expect, test } from "./fixtures";
import { paste } from "./paste";

const TODAY = "2027-01-12";
const notes = (app) => app.query("SELECT date, noteText, status FROM entries");
const draft = (noteText) => [{ date: TODAY, noteText, status: "draft" }];

async function expand(app) {
  await app.button("Expand to full screen").click();
  await expect(app.button("Done")).toBeVisible();
  await expect(app.note()).toBeFocused();
}

test("three paragraphs survive switching away and closing the app", async ({ app, page }) => {
  await app.start({ records: {} });
  await app.button("Write").click();
  await expand(app);
  // With the clock stopped, only leaving can have stored them.
  await page.clock.pauseAt(new Date("2027-01-12T13:00Z"));
  await page.keyboard.type("The first.\nThe second.\nThe third.");
  await app.leave();
  await expect.poll(() => notes(app)).toEqual(draft("The first.\nThe second.\nThe third."));
  await page.clock.resume();

  await app.restart();
  await expect(app.button("The first. The second. The third.")).toBeVisible();
});

test("opened at 23:58 and saved at 00:03, the note is on the earlier day", async ({
  app,
  page,
}) => {
  await app.start({ now: "2027-01-12T23:58Z", records: {} });
  await app.button("Write").click();
  await app.note().pressSequentially("Before");
  await page.clock.fastForward("05:00");
  await page.keyboard.type(" and after");
  await app.button("Save").click();

  await expect(app.button("Wednesday, January 13")).toBeVisible();
  expect(await notes(app)).toEqual([
    { date: TODAY, noteText: "Before and after", status: "complete" },
  ]);
});

test("the two editors hand the newest words back and forth", async ({ app, page }) => {
  await app.start({ records: {} });
  await app.button("Write").click();
  await app.note().pressSequentially("One");
  await expand(app);
  await page.keyboard.type(" two");
  await app.button("Done").click();
  await expect(app.button("Save")).toBeVisible();
  await expect(app.note()).toHaveText("One two");
  await app.note().click();
  await page.keyboard.type(" three");
  await app.button("Back").click();

  await expect(app.button("One two three")).toBeVisible();
  expect(await notes(app)).toEqual(draft("One two three"));
});

test("a note that was wiped by a slip comes back with undo", async ({ app, page }) => {
  const entries = [anEntry(TODAY, { noteHtml: "<p>One</p><p>Two</p>", status: "draft" })];
  await app.start({ records: { entries } });
  await app.button("Write").click();
  await expect(app.note()).toContainText("Two");
  await app.note().press("ControlOrMeta+a");
  await page.keyboard.press("Backspace");
  await expect.poll(() => notes(app)).toEqual(draft(""));

  await page.keyboard.press("ControlOrMeta+z");
  await expect.poll(() => notes(app)).toEqual(draft("One\nTwo"));
});

test("on a full disk the words stay, also after Back, until there is room", async ({
  app,
  page,
}) => {
  const notice = page.getByRole("alert").filter({ hasText: "not saved yet" });
  await app.start({ records: {} });
  await app.button("Write").click();
  await app.setPhone({ disk: "full" });
  await app.note().pressSequentially("Keep me");
  await expect(notice).toBeVisible();
  await app.button("Back").click();
  await expect(app.button("Write")).toBeVisible();
  await expect(notice).toBeVisible();
  await app.button("Write").click();
  await expect(app.note()).toHaveText("Keep me");

  await app.setPhone({ disk: "ok" });
  await expect(notice).toBeHidden();
  expect(await notes(app)).toEqual(draft("Keep me"));
});

test("a note of 100,000 characters edits and saves, and the limit cuts nothing", async ({
  app,
  page,
}) => {
  const lines = Array.from({ length: 500 }, () => `${"word ".repeat(39)}ends.`);
  const noteHtml = lines.map((line) => `<p>${line}</p>`).join("");
  await app.start({ records: { entries: [anEntry(TODAY, { noteHtml, status: "draft" })] } });
  await app.button("Write").click();
  await expand(app);
  await page.keyboard.type("!\n");
  await paste(app.note(), lines.join("\n"));
  await expect(page.getByText("A note holds up to 200,000 characters.")).toBeVisible();

  // 100,001 are there, so this leaves room for just three more.
  const almostAll = lines.join("\n").slice(0, -4);
  await paste(app.note(), almostAll);
  await page.keyboard.type("12345");
  await expect.poll(() => notes(app)).toEqual(draft(`${lines.join("\n")}!\n${almostAll}123`));
});

test("what is pasted arrives as plain text", async ({ app }) => {
  await app.start({ records: {} });
  await app.button("Write").click();
  await app.note().click();
  await paste(app.note(), "<b>As typed</b>", "<h1>Styled</h1><img>");

  await expect.poll(() => notes(app)).toEqual(draft("<b>As typed</b>"));
  await expect(app.note().locator("b, h1, img")).toHaveCount(0);
});

test("a composed first word arrives once, and formats leave the caret in place", async ({
  app,
  page,
  context,
}) => {
  await app.start({ records: {} });
  await app.button("Write").click();
  await app.note().click();
  const keyboard = await context.newCDPSession(page);
  for (const text of ["に", "にほ"]) {
    await page.clock.runFor(100);
    await keyboard.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await page.keyboard.insertText("日本");

  for (const [index, format] of ["Bullets", "Heading", "Bullets", "Bullets"].entries()) {
    await app.button(format).click();
    await page.keyboard.type(String(index));
  }
  await expect.poll(() => notes(app)).toEqual(draft("日本0123"));
  await expect(app.note().locator("h2, li")).toHaveCount(0);
});

test("a note left on an empty line can be formatted after a spell in full screen", async ({
  app,
  page,
}) => {
  await app.start({ records: {} });
  await app.button("Write").click();
  await app.note().click();
  await page.clock.runFor(100);
  await expand(app);
  await page.keyboard.type("Rain");
  await app.button("Done").click();
  await expect(app.button("Save")).toBeEnabled();
  await expect(app.note()).toHaveText("Rain");

  await app.button("Bold").click();
  await expect(app.note()).toBeFocused();
  await page.clock.runFor(100);
  await page.keyboard.type("bow");
  await expect(app.note()).toHaveText("Rainbow");
  await expect(app.note().locator("b")).toHaveText("bow");
});
