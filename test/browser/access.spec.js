import { AxeBuilder } from "@axe-core/playwright";
import { everyLink } from "../routes";
import { expect, test } from "./fixtures";
import { stayAway, turnLockOn } from "./lockDriver";

const ONE_OF_EACH = `SELECT entryDate AS date, id AS photo,
  (SELECT id FROM habits) AS habit, (SELECT id FROM events) AS event,
  (SELECT id FROM tags) AS tag, (SELECT id FROM locations) AS place FROM photos LIMIT 1`;

/** What a route holds beyond its first view: the names of its tabs, and of what opens over it. */
const TABS = { "/calendar": ["Week", "Year", "Timeline"] };
const OPENERS = {
  "/": [/^Options for Walk/],
  "/search": [/^Tags$/, /^Rating$/],
  "/settings": [/^Week starts on/, /^Daily reminder/],
};

// axe passes a drawing that has no role. Each must be spoken, or marked as an ornament.
const SPOKEN_OR_HIDDEN = ":is([aria-label], [aria-hidden=true]):not([role=dialog])";
const SILENT_DRAWING = `svg:not(${SPOKEN_OR_HIDDEN}, ${SPOKEN_OR_HIDDEN} *)`;

async function expectNoBarrier({ app, page }, name) {
  // This answer comes after those of the screen's own reads.
  await app.query("SELECT 1");
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    // The other mode opens a page for each run, for the sake of frames from other origins.
    .setLegacyMode()
    .analyze();
  const barriers = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(barriers, name).toEqual([]);
  expect.soft(await page.locator(SILENT_DRAWING).count(), `silent drawings in ${name}`).toBe(0);
}

async function auditLink({ app, page }, link) {
  await page.evaluate((href) => window.dayhueDev.openLink(href), link);
  await expect(page).toHaveURL(link);
  await page.getByRole("button").or(page.getByRole("tab")).first().waitFor();
  await expectNoBarrier({ app, page }, link);
  await expect(app.heading("Nothing here")).toHaveCount(link === "/+not-found" ? 1 : 0);

  for (const name of TABS[link] ?? []) {
    await app.tab(name).click();
    await expectNoBarrier({ app, page }, `${link}, ${name}`);
  }
  for (const name of OPENERS[link] ?? []) {
    await page.getByRole("button", { name }).click();
    await app.button("Done").click({ trial: true });
    await expectNoBarrier({ app, page }, `${link}, ${name}`);
    await page.keyboard.press("Escape");
    await expect(page.getByRole("dialog")).toHaveCount(0);
  }
  if (await app.tab("Today").isHidden()) await page.goBack();
  await app.tab("Today").waitFor();
}

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds nothing serious on any route, in the ${colorScheme} theme`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await app.start();
    await app.button("Next").waitFor();
    await expectNoBarrier({ app, page }, "/onboarding");

    await page.evaluate(() => window.dayhueDev.loadSample("weeks"));
    // Only a journal with a lock has a PIN to change.
    await app.button("Settings").click();
    await turnLockOn(app, page);
    await app.button("Back").click();
    const [{ date, ...ids }] = await app.query(ONE_OF_EACH);
    for (const link of everyLink(date, (kind) => ids[kind])) {
      if (link !== "/onboarding") await test.step(link, () => auditLink({ app, page }, link));
    }

    await stayAway(app, page, 90);
    await app.heading("Enter your PIN").waitFor();
    await expectNoBarrier({ app, page }, "the lock screen");
  });
}

test("a sheet, and a dialog over it, each take the focus, hold it and give it back", async ({
  app,
  page,
}) => {
  async function openAndTabAround(opener, name) {
    await opener.press("Enter");
    await expect(app.heading(name)).toBeFocused();
    const stops = await page.getByRole("dialog").locator("button, input").count();
    const visited = new Set();
    // A date box has several stops. After the last one comes the browser's own bar.
    for (let presses = 0; presses < stops + 6; presses++) {
      await page.keyboard.press("Tab");
      visited.add(
        await page.evaluate(
          () => document.activeElement.closest("[role=dialog], #root")?.ariaLabel,
        ),
      );
    }
    visited.delete(undefined);
    expect([...visited]).toEqual([name]);
  }

  await app.start({ records: {}, path: "/search" });
  const from = page.getByRole("button", { name: /^From/ });
  await openAndTabAround(app.button("Dates"), "Dates");
  await openAndTabAround(from, "From");

  await app.button("Cancel").press("Enter");
  await expect(from).toBeFocused();
  await page.keyboard.press("Escape");
  await expect(app.button("Dates")).toBeFocused();
});
