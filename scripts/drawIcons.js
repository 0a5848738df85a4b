// Draws the app's icons and splash image from the mark.
import { chromium } from "@playwright/test";
import { MARK_SIZE, MARK_TILES } from "../constants/mark";
import { THEMES } from "../design/colors";
import { chromiumOptions } from "./browser";

// `share` is how much of the picture's width the mark takes. Android crops to the middle 61%.
const PICTURES = [
  { name: "icon", size: 1024, share: 0.56, ground: THEMES.dark.colors.page },
  { name: "adaptive-icon", size: 1024, share: 0.38 },
  { name: "mark", size: 512, share: 1 },
  { name: "notification-icon", size: 96, share: 0.8, ink: "#FFFFFF" },
];

function svgOf({ size, share, ground = "none", ink }) {
  const span = MARK_SIZE / share;
  const start = (MARK_SIZE - span) / 2;
  const tiles = MARK_TILES.map(
    ({ x, y, rx, width, height, fill }) =>
      `<rect x="${x}" y="${y}" rx="${rx}" width="${width}" height="${height}" fill="${ink ?? fill}"/>`,
  );
  return `<svg width="${size}" height="${size}" viewBox="${start} ${start} ${span} ${span}" style="background:${ground}">${tiles.join("")}</svg>`;
}

async function drawIcons() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  for (const picture of PICTURES) {
    await page.setContent(svgOf(picture));
    await page
      .locator("svg")
      .screenshot({ path: `assets/${picture.name}.png`, omitBackground: !picture.ground });
  }
  await browser.close();
}

drawIcons();
