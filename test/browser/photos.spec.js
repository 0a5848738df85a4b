import { aPhoto } from "../records";
import { expect, test } from "./fixtures";
import { GPS_DATUM, aJpeg, filesOnPhone, storedImage } from "./pictures";

const EDITOR = { records: {}, path: "/entry/2027-01-12" };

const thumbnails = (page) => page.getByRole("button", { name: /^Photo from/ });
const fullView = (page) => page.getByRole("img", { name: /^Photo from/ });

async function attach({ app, page }, files) {
  const chooser = page.waitForEvent("filechooser");
  await app.button("Library").click();
  await (await chooser).setFiles(files);
}

test("Acceptance 9, Photo permission denied: settings are offered, and the note is kept", async ({
  app,
  page,
}) => {
  await app.start(EDITOR);
  await app.note().pressSequentially("Fog on the river");
  await app.setPhone({ camera: "denied", library: "denied" });

  await app.button("Camera").click();
  await expect(page.getByRole("dialog", { name: "Allow access to your camera" })).toBeVisible();
  const opening = page.waitForEvent("console", (line) => /open its settings/.test(line.text()));
  await app.button("Open settings").click();
  await opening;

  await app.button("Library").click();
  await expect(page.getByRole("dialog", { name: "Allow access to your photos" })).toBeVisible();
  await app.button("Not now").click();
  await expect(app.note()).toHaveText("Fog on the river");
  await expect
    .poll(() => app.query("SELECT noteText FROM entries"))
    .toEqual([{ noteText: "Fog on the river" }]);
});

test("a sideways 4032 × 3024 shot is kept upright and untagged, and outlives its original", async ({
  app,
  page,
}) => {
  await app.start(EDITOR);
  const shot = await aJpeg(page, "IMG_1.jpg", { width: 4032, height: 3024, tagged: true });
  await attach({ app, page }, shot);
  await expect(thumbnails(page)).toBeVisible();

  const [{ localUri, ...photo }] = await app.query("SELECT * FROM photos");
  expect(photo).toMatchObject({ width: 1536, height: 2048, takenAt: "2027-01-12T09:41:00" });
  const { text, ...image } = await storedImage(page, localUri);
  expect(image).toEqual({ width: 1536, height: 2048, topRight: "white", bottomLeft: "black" });
  expect(["Exif", GPS_DATUM].filter((tag) => text.includes(tag))).toEqual([]);
  await expect.poll(() => filesOnPhone(page)).toEqual({ photos: [`${photo.id}.jpg`], cache: [] });

  for (const path of ["/day/2027-01-12", "/photos"]) {
    await app.restart(path);
    await expect(thumbnails(page).locator("img")).toHaveJSProperty("naturalHeight", 2048);
  }
  await thumbnails(page).click();
  await expect(fullView(page).locator("img")).toHaveJSProperty("naturalHeight", 2048);
  await expect(page.getByText("9:41 AM")).toBeVisible();
});

test("an unreadable image is named, and the others arrive at their own size", async ({
  app,
  page,
}) => {
  await app.start(EDITOR);
  await attach({ app, page }, [
    await aJpeg(page, "first.jpg"),
    { name: "torn.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not an image") },
    await aJpeg(page, "last.jpg", { width: 300 }),
  ]);

  await expect(page.getByText("Dayhue could not read torn.jpg.")).toBeVisible();
  await expect(thumbnails(page)).toHaveCount(2);
  expect(await app.query("SELECT width FROM photos")).toEqual([{ width: 640 }, { width: 300 }]);
});

test("a photo from the camera is enough to save, and removing it leaves no file", async ({
  app,
  page,
}) => {
  await app.start(EDITOR);
  await app.button("Camera").click();
  await app.button("Take photo").dblclick();
  await expect(thumbnails(page)).toHaveCount(1);
  await expect(app.button("Save")).toBeEnabled();

  await thumbnails(page).click();
  await app.button("Remove photo").click();
  await app.button("Remove").click();
  await expect(app.button("Save")).toBeDisabled();
  await expect(thumbnails(page)).toHaveCount(0);
  await expect.poll(() => filesOnPhone(page)).toEqual({ photos: [], cache: [] });
});

test("the album leads to a photo, which swipes, zooms and opens its day", async ({ app, page }) => {
  const photos = [
    aPhoto("2026-12-24", { missing: true }),
    aPhoto("2027-01-03"),
    aPhoto("2027-01-10"),
  ];
  await app.start({ records: { photos }, path: "/photos" });
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "January 2027",
    "December 2026",
  ]);

  await thumbnails(page).first().click();
  await expect(app.heading("Jan 10, 2027")).toBeVisible();
  await expect(app.button("Previous photo")).toBeDisabled();
  await expect(fullView(page).locator("img")).toHaveCount(2);
  await page.mouse.move(350, 400);
  await page.mouse.down();
  await page.mouse.move(40, 400, { steps: 8 });
  await page.mouse.up();
  await expect(app.heading("Jan 3, 2027")).toBeVisible();

  await app.button("Zoom in").click();
  await expect(fullView(page).locator("img")).toHaveCount(1);
  await expect(fullView(page).locator("img")).toHaveJSProperty("width", 2.5 * 390);
  await app.button("Next photo").click();
  await expect(page.getByText("This photo is not on this phone.")).toBeInViewport();
  await app.button("Open day").click();
  await expect(page).toHaveURL(/\/day\/2026-12-24/);

  await thumbnails(page).click();
  await app.button("Remove photo").click();
  await app.button("Remove").click();
  await expect(page).toHaveURL(/\/day\/2026-12-24/);
  await app.button("Back").click();
  await expect(app.heading("Photos")).toBeVisible();
  await expect(thumbnails(page)).toHaveCount(2);
});

test("the album shows each removal on the way back, down to its empty state", async ({
  app,
  page,
}) => {
  const photos = [aPhoto("2026-11-03"), aPhoto("2026-12-24"), aPhoto("2027-01-10")];
  await app.start({ records: { photos }, path: "/photos" });

  for (const left of [2, 1, 0]) {
    await thumbnails(page).last().click();
    await app.button("Remove photo").click();
    await app.button("Remove").click();
    await expect(app.heading("Photos")).toBeVisible();
    await expect(thumbnails(page)).toHaveCount(left);
  }
  await expect(app.heading("No photos yet")).toBeVisible();

  await app.restart(`/photo/${photos[0].id}`);
  await expect(app.heading("Nothing here")).toBeVisible();
});
