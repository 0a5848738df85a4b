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
