import { expect } from "@playwright/test";

export async function typePin(app, pin = "1234") {
  for (const digit of pin) await app.button(digit).click();
}

/** From Settings, and back there. */
export async function turnLockOn(app, page) {
  const appLock = page.getByRole("switch", { name: "App Lock" });
  await appLock.click();
  await typePin(app);
  await typePin(app);
  await expect(appLock).toBeChecked();
}

export async function stayAway(app, page, seconds) {
  await app.leave();
  await page.clock.fastForward(seconds * 1000);
  await app.comeBack();
}

/** Waits for the plan, and gives the function that taps its first reminder. */
export async function firstReminder(page) {
  const found = await page.waitForFunction(() => window.dayhueDev?.reminders()[0]);
  const reminder = await found.jsonValue();
  return () => page.evaluate((one) => window.dayhueDev.tapReminder(one), reminder);
}
