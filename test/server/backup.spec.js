import { installOfCode, recoveryCodeOf } from "../../domain/backup/recoveryCode";
import { shiftDate } from "../../domain/days";
import { anInstall, anUpload, inLanes } from "../backup";
import { backUpOfflinePhoto, turnBackupOn } from "../browser/backupDriver";
import { aHabit, aPhoto, anEntry } from "../records";
import { expect, test } from "./fixtures";

test("Acceptance 10, Offline photo backup: pending, then uploaded to the real server", async ({
  app,
  page,
  server,
}) => {
  const install = installOfCode(await backUpOfflinePhoto({ app, page }));
  const [{ id, remoteKey }] = await app.query("SELECT id, remoteKey FROM photos");

  expect(remoteKey).toBe(`${install.installId}/${id}`);
  expect((await (await server.call("GET", install)).json()).photos).toEqual([
    { id, entryDate: "2027-01-12" },
  ]);
});

for (const network of ["online", "offline"]) {
  test(`Acceptance 11, Delete all data: ${network}, the server's copies go too`, async ({
    app,
    page,
    database,
    server,
  }) => {
    const neighbour = { ...anInstall(), ...anUpload() };
    await server.status("PUT", neighbour);
    const copies = () => database.query("SELECT id FROM photos");
    const records = {
      entries: [anEntry("2027-01-11", { rating: 7 })],
      habits: [aHabit("Walk")],
      photos: [aPhoto("2027-01-11"), aPhoto("2027-01-11")],
    };
    await app.start({ records, path: "/settings/backup" });
    await turnBackupOn({ app, page });
    await expect(app.heading("2 of 2 backed up")).toBeVisible();

    await app.restart("/settings/erase", { network });
    await app.textbox("Type DELETE to confirm").fill("DELETE");
    await app.button("Delete all data").click();
    await expect(app.button("Skip")).toBeVisible();
    for (const table of Object.keys(records)) {
      expect(await app.query(`SELECT id FROM ${table}`)).toEqual([]);
    }

    if (network === "offline") {
      expect(await copies()).toHaveLength(3);
      await app.restart();
      await expect(app.button("Skip")).toBeVisible();
      await app.setPhone({ network: "online" });
    }
    await expect.poll(copies).toEqual([{ id: neighbour.photoId }]);
  });
}

async function recoverOnNewPhone({ app, server }, install, photos) {
  await inLanes(8, photos, (photo) => server.status("PUT", { ...install, ...photo }));
  await app.start({ records: {}, path: "/settings/backup/recover" });
  await app.textbox("Recovery code").fill(recoveryCodeOf(install));
  await app.button("Get my photos").click();
}

test("a new phone backs the photos up itself, and then offers to remove the old copies", async ({
  app,
  page,
  database,
  server,
}) => {
  const old = anInstall();
  await recoverOnNewPhone({ app, server }, old, [anUpload(), anUpload()]);
  await expect(app.heading("2 of 2 back")).toBeVisible();
  await expect(app.button("Remove old copies")).toBeHidden();

  await app.button("Turn on photo backup").click();
  await app.button("Done").click();
  await app.button("Remove old copies").click();
  await app.button("Remove copies").click();
  await expect(page.getByText("The old copies are removed")).toBeVisible();
  expect(
    await database.query("SELECT install_id = $1 AS old FROM photos", [old.installId]),
  ).toEqual([{ old: false }, { old: false }]);
});

test.describe(() => {
  test.use({ expectedErrors: /status of 404/ });

  test("an interrupted recovery goes on, and counts the missing photos on screen", async ({
    app,
    page,
    server,
  }) => {
    const old = anInstall();
    const photos = Array.from({ length: 24 }, (_, index) =>
      anUpload({ entryDate: shiftDate("2025-01-01", Math.floor(index / 2)) }),
    );
    // The call after the tenth hangs, until the app is closed.
    let downloads = 0;
    await page.route(`**/${old.installId}/*`, (route) => ++downloads !== 11 && route.continue());
    await recoverOnNewPhone({ app, server }, old, photos);
    await expect(app.heading("10 of 24 back")).toBeVisible();

    for (const photo of photos.splice(0, 2)) await server.status("DELETE", { ...old, ...photo });
    await app.restart("/settings/backup/recover");
    await expect(page.getByText("2 photos are missing from the backup.")).toBeVisible();
    await expect(app.heading("22 of 24 back")).toBeVisible();
    expect(await app.query("SELECT id FROM photos")).toHaveLength(22);
  });
});
