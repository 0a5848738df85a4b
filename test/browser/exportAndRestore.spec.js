import { readFileSync } from "node:fs";
import { shiftDate } from "../../domain/days";
import { aCheckIn, aHabit, aLocation, anEntry, anEvent, anExport } from "../records";
import { chooseFile, prepareToErase, sharedBy } from "./dataDriver";
import { expect, test } from "./fixtures";
import { turnLockOn, typePin } from "./lockDriver";

const aJsonFile = (text) => ({
  name: "journal.json",
  mimeType: "application/json",
  buffer: Buffer.from(text),
});

test("an export made right after Save holds every record", async ({ app, page }) => {
  const water = aHabit("Water", { archived: true, pauses: [{ from: "2026-12-02", to: null }] });
  const entries = Array.from({ length: 30 }, (_, i) =>
    anEntry(shiftDate("2026-12-01", i), { rating: 5, status: i === 9 ? "draft" : "complete" }),
  );
  const others = {
    habits: [water],
    checkIns: [aCheckIn(water, "2026-12-01", { count: 7 })],
    locations: [aLocation("Lisbon")],
    events: [anEvent("Dentist", "2027-02-01")],
  };
  await app.start({ records: { entries, ...others } });
  await app.rating(8).click();
  await app.button("Save").click();
  await app.button("Settings").click();
  await app.button("Export").click();

  const path = await sharedBy(page, app.button("Export JSON"));
  expect(JSON.parse(readFileSync(path))).toMatchObject({
    format: "dayhue",
    version: 1,
    entries: [...entries, { date: "2027-01-12", rating: 8, status: "complete" }],
    ...others,
  });
});

test("a newer file and a cut-off one change nothing; a sound one previews, then merges", async ({
  app,
  page,
}) => {
  const ratings = () => app.query("SELECT rating FROM entries ORDER BY date");
  const file = anExport({
    entries: [anEntry("2027-01-10", { rating: 2 }), anEntry("2027-01-11", { rating: 3 })],
  });
  const text = JSON.stringify(file);
  await app.start({ records: { entries: [anEntry("2027-01-11", { rating: 9 })] } });
  await app.button("Settings").click();
  await app.button("Import or restore").click();

  await chooseFile(page, aJsonFile(JSON.stringify({ ...file, version: 2 })));
  await expect(page.getByRole("alert")).toContainText("Update the app");
  await chooseFile(page, aJsonFile(text.slice(0, text.length / 2)));
  await expect(page.getByRole("alert")).toContainText("The file is damaged");
  await chooseFile(page, aJsonFile(text));
  await expect(page.getByText("Jan 10, 2027 – Jan 11, 2027")).toBeVisible();
  await expect(page.getByText("1 day clashes")).toBeVisible();
  expect(await ratings()).toEqual([{ rating: 9 }]);

  await app.button("Restore").click();
  await app.button("Open my journal").click();
  await expect(app.tab("Today")).toBeVisible();
  expect(await ratings()).toEqual([{ rating: 2 }, { rating: 9 }]);
});

test("the archive saved before deleting comes back from onboarding, with its photos", async ({
  app,
  page,
}) => {
  const snapshot = () =>
    app.query(`SELECT entries.*, photos.id AS photo, missing
               FROM entries LEFT JOIN photos ON entryDate = date ORDER BY date, photo`);
  await app.start({ sample: "weeks", path: "/settings" });
  const before = await snapshot();
  await prepareToErase(app);
  const archive = await sharedBy(
    page,
    page.getByRole("button", { name: "Save full archive first" }),
  );
  await app.textbox("Type DELETE to confirm").fill("DELETE");
  await app.button("Delete all data").click();

  await app.button("Import").click();
  await chooseFile(page, archive);
  await expect(page.getByText("21 days", { exact: true })).toBeVisible();
  await app.button("Restore").click();
  await app.button("Open my journal").click();
  await expect(app.checkIn("Walk")).toBeVisible();
  expect(await snapshot()).toEqual(before);
});

test("long work shows its progress, and can be cancelled", async ({ app, page }) => {
  await app.start({ records: {}, path: "/restore" });
  await chooseFile(page, aJsonFile(JSON.stringify(anExport({ entries: [anEntry("2027-01-10")] }))));
  await expect(app.button("Restore")).toBeVisible();

  // With the clock stopped, the work waits where it first gives the screen a turn.
  await page.clock.pauseAt(new Date("2027-01-12T13:00:00Z"));
  await app.button("Restore").click();
  await expect(page.getByRole("progressbar")).toBeVisible();
  await app.button("Cancel").click();
  await page.clock.resume();

  await expect(page.getByText("Cancelled. Nothing has changed.")).toBeVisible();
  expect(await app.query("SELECT * FROM entries")).toEqual([]);
});

test("an export that ends behind the lock waits there", async ({ app, page }) => {
  const downloads = [];
  page.on("download", (download) => downloads.push(download.suggestedFilename()));
  await app.start({ records: {}, path: "/settings" });
  await turnLockOn(app, page);
  await app.button("Export").click();

  await page.clock.pauseAt(new Date("2027-01-12T13:00:00Z"));
  await app.button("Export CSV").click();
  await app.leave();
  await page.clock.setSystemTime(new Date("2027-01-12T13:02:00Z"));
  await app.comeBack();
  await page.clock.resume();
  await typePin(app);

  await sharedBy(page, app.button("Share"));
  expect(downloads).toEqual(["dayhue-2027-01-12.csv"]);
});
