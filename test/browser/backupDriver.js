import { join } from "node:path";
import { expect } from "./fixtures";

const PICTURE = join(__dirname, "../../assets/mark.png");

export const backupSwitch = (page) => page.getByRole("switch", { name: "Photo backup" });

/** On the Photo backup page. Resolves to the recovery code that it shows. */
export async function turnBackupOn({ app, page }) {
  await backupSwitch(page).click();
  const code = await page.getByText(/^([0-9a-f]{8} ?){12}$/).textContent();
  await app.button("Done").click();
  return code;
}

/** Adds a photo in airplane mode, and follows it until it is uploaded. Resolves to the code. */
export async function backUpOfflinePhoto({ app, page }) {
  await app.start({ records: {}, path: "/settings/backup" });
  const code = await turnBackupOn({ app, page });
  await app.restart("/entry/2027-01-12", { network: "offline" });

  const chooser = page.waitForEvent("filechooser");
  await app.button("Library").click();
  await (await chooser).setFiles(PICTURE);
  const thumbnail = page.getByRole("button", { name: /^Photo from/ });
  const stored = () => app.query("SELECT backupState, remoteKey FROM photos");
  await expect(thumbnail).toHaveAccessibleName(/Backup pending$/);
  expect(await stored()).toEqual([{ backupState: "pending", remoteKey: null }]);

  await app.setPhone({ network: "online" });
  await expect(thumbnail).toHaveAccessibleName(/Backed up$/);
  expect(await stored()).toEqual([{ backupState: "uploaded", remoteKey: expect.any(String) }]);
  return code;
}
