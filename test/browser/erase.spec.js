import { prepareToErase } from "./dataDriver";
import { expect, test } from "./fixtures";
import { turnLockOn } from "./lockDriver";

const TABLES = ["entries", "photos", "habits", "checkIns", "events", "tags", "locations"];

test("Acceptance 11, Delete all data: onboarding returns and every list is empty", async ({
  app,
  page,
}) => {
  await app.start({ sample: "weeks" });
  await app.button("Settings").click();
  await turnLockOn(app, page);
  await app.button("Delete all data").click();
  await expect(app.heading("21 days will go")).toBeVisible();
  await expect(page.getByRole("group", { name: "8 photos" })).toBeVisible();

  await app.textbox("Type DELETE to confirm").fill("DELET");
  await expect(app.button("Delete all data")).toBeDisabled();
  await app.textbox("Type DELETE to confirm").fill("DELETE");
  await app.button("Delete all data").click();
  await expect(app.button("Next")).toBeVisible();

  await page.goBack();
  await app.button("Skip").click();
  await app.tab("Dailies").click();
  await expect(page.getByText("Create your first habit").last()).toBeVisible();

  await app.restart();
  await expect(app.tab("Today")).toBeVisible();
  for (const table of TABLES) expect(await app.query(`SELECT * FROM ${table}`)).toEqual([]);
});

test("offline, the phone is wiped at once and says that the backup will follow", async ({
  app,
  page,
}) => {
  await app.start({ sample: "weeks", path: "/settings/backup" });
  await page.getByRole("switch", { name: "Photo backup" }).click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await app.restart("/settings", { network: "offline" });
  await prepareToErase(app);
  await expect(page.getByText("Your backed-up photos go too")).toBeVisible();
  await app.button("Delete all data").click();

  await expect(page.getByRole("alert")).toContainText("when you are back online");
  expect(await app.query("SELECT * FROM photos")).toEqual([]);
});
