import { aPhoto } from "../records";
import { backUpOfflinePhoto, backupSwitch, turnBackupOn } from "./backupDriver";
import { expect, test } from "./fixtures";

const photos = ["2027-01-10", "2027-01-11"].map((date) => aPhoto(date));

test("Acceptance 10, Offline photo backup: pending, then uploaded to the in-memory store", async ({
  app,
  page,
}) => {
  await backUpOfflinePhoto({ app, page });
  await app.restart("/settings");
  await expect(page.getByRole("button", { name: /^Photo backup/ })).toContainText(
    "1 of 1 backed up",
  );
});

test("a failure says why, Try now mends it, and turning off offers to remove the copies", async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  await app.start({ records: { photos }, path: "/settings" });
  await app.setPhone({ backup: "refuse" });
  await page.getByRole("button", { name: /^Photo backup/ }).click();
  const code = await turnBackupOn({ app, page });
  await expect(page.getByText("2 photos failed. The backup turned the upload away.")).toBeVisible();

  // Past the short waits, so that only the button can bring the next try.
  await expect(async () => {
    await page.clock.fastForward(10_000);
    expect(await app.query("SELECT photoId FROM photoCopies WHERE failures < 3")).toEqual([]);
  }).toPass();
  await app.button("Back").click();
  const row = page.getByRole("button", { name: /^Photo backup/ });
  await expect(row).toContainText("0 of 2 backed up 2 photos failed. The backup turned");
  await app.setPhone({ backup: "ok" });
  await app.button("Try now").click();
  await row.click();
  await expect(app.heading("2 of 2 backed up")).toBeVisible();

  await page.getByRole("button", { name: /^Recovery code/ }).click();
  await app.button("Copy").click();
  await expect(app.button("Copied")).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await app.button("Done").click();

  await backupSwitch(page).click();
  await app.button("Keep copies").click();
  await app.button("Remove the copies").click();
  await app.button("Remove copies").click();
  await expect(page.getByText("Removing the copies")).toBeVisible();
  await expect(app.button("Remove the copies")).toBeHidden();

  await page.getByRole("button", { name: /^Get photos back/ }).click();
  await app.textbox("Recovery code").fill(code);
  await app.button("Get my photos").click();
  await expect(page.getByText(/^No photos were found for that code/)).toBeVisible();
  await expect(app.textbox("Recovery code")).toHaveValue(code);
});
