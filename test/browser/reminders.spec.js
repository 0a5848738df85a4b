import { expect, test } from "./fixtures";
import { firstReminder, stayAway } from "./lockDriver";

const records = { settings: { reminderTime: "23:00" } };

test("Jan 12’s 23:00 reminder, tapped at 00:20, opens Jan 12 from wherever the app was left", async ({
  app,
  page,
}) => {
  await app.start({ now: "2027-01-12T22:00Z", records });
  await app.tab("Dailies").click();
  await page.getByRole("button", { name: /new habit/i }).click();
  const tapReminder = await firstReminder(page);
  await stayAway(app, page, 140 * 60);
  await tapReminder();
  await expect(app.heading("Yesterday")).toBeVisible();
  await expect(app.button("Tuesday, January 12")).toBeVisible();
});

test("a tapped reminder asks before it leaves a form with changes", async ({ app, page }) => {
  await app.start({ now: "2027-01-12T22:00Z", records });
  await app.tab("Dailies").click();
  await page.getByRole("button", { name: /new habit/i }).click();
  await app.textbox("Name").fill("Stretch");
  const tapReminder = await firstReminder(page);
  await stayAway(app, page, 140 * 60);
  await tapReminder();
  await app.button("Discard").click();
  await expect(app.heading("Yesterday")).toBeVisible();
});

test("today’s reminder opens today, which still moves on at midnight", async ({ app, page }) => {
  await app.start({ now: "2027-01-12T22:00Z", records });
  await app.button("Previous day").click();
  await app.tab("Calendar").click();
  const tapReminder = await firstReminder(page);
  await tapReminder();
  await expect(app.heading("Today")).toBeVisible();

  await app.button("Previous day").click();
  await tapReminder();
  await expect(app.heading("Today")).toBeVisible();
  await stayAway(app, page, 3 * 3600);
  await expect(app.button("Wednesday, January 13")).toBeVisible();
});

test("with notifications denied, a new reminder offers the phone’s settings", async ({
  app,
  page,
}) => {
  await app.start({ records: {} });
  await app.setPhone({ notifications: "denied" });
  await page.clock.runFor(1000);
  await app.button("Settings").click();
  await page.getByRole("button", { name: "Daily reminder" }).click();
  await app.button("Done").click();
  await expect(app.button("Open settings")).toBeVisible();
  const row = page.getByRole("button", { name: "Notifications are off" });
  await expect(row).toBeVisible();

  await app.setPhone({ notifications: "granted" });
  await stayAway(app, page, 5);
  await expect(row).toBeHidden();
  expect(await page.evaluate(() => window.dayhueDev.reminders())).toHaveLength(14);
});
