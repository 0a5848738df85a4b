// Takes the README's picture: five screens of the running app, with the sample year in autumn.
import { chromium } from "@playwright/test";
import { drive } from "../test/browser/driver";
import { chromiumOptions, serveExport } from "./browser";

const PHONE = { width: 390, height: 844 };
const UNTIL_STILL = 1500;

const SCENES = [
  {
    colorScheme: "light",
    async show(app) {
      await app.rating(8).click();
      for (const habit of ["Walk", "Read", ...Array(5).fill("Water")]) {
        await app.checkIn(habit).click();
      }
    },
  },
  { colorScheme: "dark", show: (app) => app.tab("Dailies").click() },
  { colorScheme: "light", show: (app) => app.tab("Calendar").click() },
  { colorScheme: "dark", show: (app) => app.tab("Year").click() },
  { colorScheme: "light", show: (app) => app.tab("Stats").click() },
];

const stripOf = (screens) => `
  <style>
    main { display: flex; gap: 20px; width: max-content }
    img { border: 6px solid #3A3A3E; border-radius: 32px; width: ${PHONE.width}px }
  </style>
  <main>${screens.map((png) => `<img src="data:image/png;base64,${png.toString("base64")}">`).join("")}</main>`;

async function takeScreenshots() {
  const site = await serveExport();
  const browser = await chromium.launch(chromiumOptions());
  const options = { baseURL: site.url, deviceScaleFactor: 1.5, locale: "en-US", timezoneId: "UTC" };
  const page = await browser.newPage({ ...options, viewport: PHONE });
  const app = drive(page);
  await app.start({ now: "2026-10-22T19:00:00Z", sample: "year" });

  const screens = [];
  for (const { colorScheme, show } of SCENES) {
    await page.emulateMedia({ colorScheme });
    await show(app);
    await page.waitForTimeout(UNTIL_STILL);
    screens.push(await page.screenshot());
  }

  const strip = await browser.newPage(options);
  await strip.setContent(stripOf(screens));
  await strip.locator("main").screenshot({ path: "docs/screens.png", omitBackground: true });
  await browser.close();
  site.close();
}

takeScreenshots();
