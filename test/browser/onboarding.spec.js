import { expect, test } from "./fixtures";

test("five taps lead from the first launch to a check-in, and all of it lasts", async ({ app }) => {
  await app.start();
  await app.button("Next").click();
  await app.checkIn("Walk").click();
  await app.button("Next").click();
  await app.button("Get started").click();
  await app.checkIn("Walk").click();
  await app.rating(8).click();

  await app.restart();
  await expect(app.checkIn("Walk")).toBeChecked();
  await expect(app.rating(8)).toBeChecked();
});

test("onboarding comes before any link, and runs only once", async ({ app }) => {
  await app.start({ path: "/dailies" });
  await app.button("Skip").click();
  await expect(app.heading("Today")).toBeVisible();

  await app.restart("/onboarding");
  await expect(app.heading("Today")).toBeVisible();
});

test("the theme applies at once, and the reminder is read back in words", async ({ app, page }) => {
  await app.start();
  await app.button("Next").click();
  await app.button("Next").click();
  await app.radio("Dark").click();
  await expect(page.getByRole("heading", { level: 1 })).toHaveCSS("color", "rgb(245, 245, 244)");

  await page.getByRole("button", { name: "Daily reminder" }).click();
  await page.getByLabel("Time").fill("20:30");
  await app.button("Done").click();
  await expect(page.getByText(/Every day at 8:30\sPM/)).toBeVisible();
});
