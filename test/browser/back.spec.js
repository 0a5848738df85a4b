import { expect, test } from "./fixtures";

/** Both taps land before anything is drawn, as they do on a busy phone. */
const tapTwice = (button) => button.evaluate((element) => [element.click(), element.click()]);

test("a double tap on Back closes one screen", async ({ app }) => {
  await app.start({ records: {} });
  await app.button("Settings").click();
  await app.button("Privacy").click();
  await expect(app.heading("Privacy")).toBeVisible();
  await tapTwice(app.button("Back"));

  await app.button("Manage tags").click();
  await expect(app.heading("Manage tags")).toBeVisible();
});

test("Back still works after a form has held it up", async ({ app }) => {
  await app.start({ records: {}, path: "/dailies" });
  await app.button("Add a habit").click();
  await app.textbox("Name").fill("Swim");
  await app.button("Back").click();
  await app.button("Keep editing").click();

  await tapTwice(app.button("Back"));
  await app.button("Discard").click();
  await expect(app.heading("Create your first habit")).toBeVisible();
});
