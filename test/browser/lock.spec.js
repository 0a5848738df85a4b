import { aHabit, anEntry } from "../records";
import { everyLink } from "../routes";
import { expect, test } from "./fixtures";
import { firstReminder, stayAway, turnLockOn, typePin } from "./lockDriver";

const TODAY = "2027-01-12";
const therapy = aHabit("Therapy", { reminderTime: "23:00" });
const records = {
  habits: [therapy],
  entries: [anEntry(TODAY, { rating: 3, noteHtml: "<p>A secret</p>" })],
};

const EVERY_LINK = everyLink(TODAY, () => therapy.id);

/** The lock screen is all that can be seen, and all that a screen reader is given. */
async function expectLocked(page) {
  await expect(page.locator("#root")).toHaveText(
    "Enter your PIN Dayhue is locked. 1 2 3 4 5 6 7 8 9 0 Forgot your PIN?",
    { useInnerText: true },
  );
  await expect(page.getByRole("button")).toHaveCount(12);
}

test.beforeEach(async ({ app, page }) => {
  await app.start({ records });
  await app.button("Settings").click();
  await turnLockOn(app, page);
});

test("Acceptance 8, App Lock timing: 90 s away locks, and five wrong PINs block for 30 s", async ({
  app,
  page,
}) => {
  await stayAway(app, page, 90);
  await expectLocked(page);

  await typePin(app, "0000".repeat(4) + "000");
  await expect(page.getByRole("img", { name: "3 of 4 digits typed" })).toBeVisible();
  await page.clock.pauseAt(`${TODAY}T13:00Z`);
  await typePin(app, "0");
  await expect(page.getByRole("timer")).toHaveText("Try again in 30 seconds");
  await page.clock.fastForward(29_000);
  await expect(page.getByRole("timer")).toHaveText("Try again in 1 second");
  await expect(app.button("1")).toBeDisabled();

  await page.clock.resume();
  await typePin(app);
  await expect(app.heading("Settings")).toBeVisible();
});

test("a link that launches the app meets the lock, and never a frame of the journal", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.everDrawn = new Set();
    new MutationObserver(() => {
      window.everDrawn.add(document.querySelector("#root")?.textContent);
    }).observe(document, { childList: true, subtree: true });
  });
  await app.restart(`/day/${TODAY}`);
  await expectLocked(page);
  expect(await page.evaluate(() => [...window.everDrawn].filter(Boolean))).toHaveLength(1);

  await typePin(app);
  await expect(page.getByText("A secret").filter({ visible: true })).toBeVisible();
});

test("every route, linked to while the running app is locked, opens unseen", async ({
  app,
  page,
}) => {
  expect(EVERY_LINK).toEqual(expect.arrayContaining(["/", "/settings", `/entry/${TODAY}`]));
  await stayAway(app, page, 90);
  await expectLocked(page);

  for (const link of EVERY_LINK) {
    await test.step(link, async () => {
      await page.evaluate((href) => window.dayhueDev.openLink(href), link);
      // Onboarding runs once, so its link leads nowhere.
      if (link !== "/onboarding") await expect(page).toHaveURL(link);
      await expectLocked(page);
      await expect(page.getByLabel("PIN", { exact: true }).filter({ visible: true })).toBeFocused();
    });
  }
});

test("Back, a quick return and a reminder all meet the lock, and the reminder’s day follows it", async ({
  app,
  page,
}) => {
  const tapReminder = await firstReminder(page);
  await stayAway(app, page, 13 * 3600);
  await page.keyboard.press("Escape");
  await page.goBack();
  await stayAway(app, page, 1);
  await expectLocked(page);
  await tapReminder();
  await expectLocked(page);

  await app.restart();
  await expectLocked(page);
  await tapReminder();
  await expectLocked(page);
  await page.keyboard.type("1234");
  await expect(app.heading("Yesterday")).toBeVisible();
});

test("the app switcher shows a cover, and a short or a long absence both return to the text", async ({
  app,
  page,
}) => {
  await app.restart(`/entry/${TODAY}`);
  await typePin(app);
  await app.note().click();
  await page.keyboard.press("End");
  await page.keyboard.type(" kept");

  await app.leave();
  await expect(page.locator("#root")).toHaveText("", { useInnerText: true });
  await expect(page.locator("iframe")).toBeHidden();
  await page.clock.fastForward(10_000);
  await app.comeBack();
  await expect(page.locator("iframe")).toBeVisible();

  await stayAway(app, page, 61);
  await expectLocked(page);
  await page.keyboard.type("1234");
  await expect(app.button("Save")).toBeVisible();
  await expect(app.note()).toHaveText("A secret kept");
});

test("an open sheet and a toast go under the lock, and the sheet comes back", async ({
  app,
  page,
}) => {
  await app.setPhone({ notifications: "denied" });
  await page.clock.runFor(1000);
  await page.getByRole("button", { name: "Daily reminder" }).click();
  await app.button("Done").click();
  await expect(app.button("Open settings")).toBeVisible();
  await page.getByRole("button", { name: "Week starts on" }).click();
  await expect(app.radio("Sunday")).toBeVisible();
  await stayAway(app, page, 90);
  await expectLocked(page);
  await page.keyboard.press("Escape");
  await typePin(app);
  await expect(app.radio("Sunday")).toBeVisible();
  await expect(page.getByText("Open settings")).toHaveCount(0);
});

test("changing the PIN and turning the lock off each ask for the current one", async ({
  app,
  page,
}) => {
  await app.button("Change PIN").click();
  await typePin(app);
  await expect(app.heading("Choose a new PIN")).toBeVisible();
  await typePin(app, "56785679");
  await expect(page.getByText("Those didn’t match.")).toBeVisible();
  await typePin(app, "56785678");

  const appLock = page.getByRole("switch", { name: "App Lock" });
  await appLock.click();
  await typePin(app);
  await expect(page.getByText("Wrong PIN. 4 tries left.")).toBeVisible();
  await typePin(app, "5678");
  await expect(appLock).not.toBeChecked();
});

test("a known face comes first, and lets its owner replace a forgotten PIN", async ({
  app,
  page,
}) => {
  await app.restart("/", { biometrics: "match" });
  await expect(app.checkIn("Therapy")).toBeVisible();

  await app.setPhone({ biometrics: "mismatch" });
  await stayAway(app, page, 90);
  await app.button("Forgot your PIN?").click();
  await app.button("Use Face ID").click();
  await expect(page.getByRole("alert")).toContainText("could not confirm");
  await app.setPhone({ biometrics: "match" });
  await app.button("Use Face ID").click();
  await typePin(app, "56785678");
  await expect(app.checkIn("Therapy")).toBeVisible();

  await app.restart("/", { biometrics: "none" });
  await typePin(app, "5678");
  await expect(app.checkIn("Therapy")).toBeVisible();
});

test("failing that, the phone’s passcode and DELETE erase the journal, unseen", async ({
  app,
  page,
}) => {
  await app.setPhone({ passcode: "mismatch" });
  await stayAway(app, page, 90);
  await app.button("Forgot your PIN?").click();
  await app.button("Erase the journal").click();
  await expect(page.getByRole("alert")).toContainText("could not confirm");

  await app.setPhone({ passcode: "match" });
  await app.button("Erase the journal").click();
  await expect(app.button("Delete all data")).toBeDisabled();
  expect(await page.locator("#root").innerText()).not.toMatch(/\d|export/i);
  await page.getByRole("textbox").fill("DELETE");
  await app.button("Delete all data").click();
  await app.button("Skip").click();
  await expect(app.heading("Today")).toBeVisible();
  expect(await app.query("SELECT * FROM entries")).toEqual([]);
});

test("on a new phone, where the PIN is missing, the passcode leads to a new one", async ({
  app,
  page,
}) => {
  await page.evaluate(() => localStorage.removeItem("dev.secret.dayhue.pin"));
  await app.restart("/", { passcode: "mismatch" });
  await app.button("Continue").click();
  await expect(page.getByRole("alert")).toContainText("could not confirm");
  await app.setPhone({ passcode: "match" });
  await app.button("Continue").click();
  await typePin(app, "56785678");
  await expect(app.checkIn("Therapy")).toBeVisible();
});
