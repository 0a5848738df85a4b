import { DAYLIO_CSV, LOOP_FILES, aDaylioBackup, zipOf } from "../otherApps";
import { chooseContent } from "./dataDriver";
import { expect, test } from "./fixtures";
import { GPS_DATUM, aJpeg, storedImage } from "./pictures";

test("a Daylio CSV comes in from onboarding, on the person’s own scale, and only once", async ({
  app,
  page,
}) => {
  await app.start();
  await app.button("Import").click();
  await chooseContent(page, DAYLIO_CSV);
  await app.button("wiped out: not rated").click();
  await app.rating(3).click();
  await expect(app.button("wiped out: 3 of 10, Hard")).toBeVisible();
  await app.button("meh: 6 of 10, Okay").click();
  await app.rating(5).click();
  await expect(
    page.getByRole("img", { name: "1 day rated 3, 1 day rated 5, 1 day rated 7" }),
  ).toBeVisible();

  await app.button("Import").click();
  await expect(app.heading("Your Daylio history is here")).toBeVisible();
  await app.button("Open my journal").click();
  await app.button("Settings").click();
  await app.button("Import or restore").click();
  await chooseContent(page, DAYLIO_CSV);
  await expect(page.getByText("Nothing new")).toBeVisible();
  expect(await app.query("SELECT rating FROM entries ORDER BY date")).toEqual([
    { rating: 5 },
    { rating: 7 },
    { rating: 3 },
  ]);
});

test("a backup’s photo is stored upright, with no word of where it was taken", async ({
  app,
  page,
}) => {
  await app.start({ records: {}, path: "/restore" });
  const { buffer } = await aJpeg(page, "lake", { tagged: true });
  await chooseContent(page, aDaylioBackup(buffer));
  await app.button("foggy: 4 of 10, Low").click();
  await app.button("Leave unrated").click();
  await expect(app.button("foggy: not rated")).toBeVisible();
  await app.button("Import").click();
  await expect(app.heading("What changed")).toBeVisible();
  await expect(page.getByText("No rating came from “foggy”.")).toBeVisible();
  await expect(page.getByText("Voice memo of 2025-03-03: Dayhue keeps no sound.")).toBeVisible();

  const [{ localUri }] = await app.query("SELECT localUri FROM photos");
  const image = await storedImage(page, localUri);
  expect(image).toMatchObject({ width: 480, height: 640 });
  expect(image.text).not.toContain(GPS_DATUM);
});

test("the help leads to Loop’s zip, whose preview says what each habit becomes", async ({
  app,
  page,
}) => {
  await app.start({ records: {}, path: "/restore" });
  await page.getByRole("button", { name: /^Loop/ }).click();
  await expect(page.getByText("Look for the export as CSV.")).toBeVisible();
  await app.button("Done").click();
  await chooseContent(page, zipOf(LOOP_FILES));
  await expect(page.getByText("Once a week. Was 3 times in 14 days.")).toBeVisible();
  await app.button("Import").click();
  await app.button("Open my journal").click();
  await expect(app.checkIn("Stretch, slowly")).toBeVisible();
});
