import { aLocation, anEntry } from "../records";
import { expect, test } from "./fixtures";

const EDITOR = "/entry/2027-01-12";
// 52 m from where the pretend phone is.
const home = aLocation("Home", { lat: 38.7223, lng: -9.1393 });

const placeOfToday = (app) =>
  app.query(
    `SELECT name, lat, lng, manual FROM locations
     JOIN entries ON locationId = locations.id WHERE date = '2027-01-12'`,
  );

test("with no network, an unnamed fix is kept and pinned on a map that loads only then", async ({
  app,
  page,
}) => {
  const mapLoads = [];
  page.on("request", (request) => /\/tiles\b/.test(request.url()) && mapLoads.push(request));
  await app.start({ records: {}, path: EDITOR });
  await app.button("Place").click();
  await app.setPhone({ network: "offline" });
  expect(mapLoads).toHaveLength(0);

  await app.button("Use my location").click();
  const map = page.getByRole("img", { name: "Map with a pin on 38.7227° N, 9.1390° W" });
  await expect(map).toContainText("Lisbon");
  expect(mapLoads).toHaveLength(1);
  await app.button("Done").click();

  await expect(app.button("38.7227° N, 9.1390° W")).toBeVisible();
  expect(await placeOfToday(app)).toEqual([{ name: "", lat: 38.7227, lng: -9.139, manual: 0 }]);
});

test("a fix near a saved place suggests it", async ({ app, page }) => {
  const office = aLocation("Office", { lat: 38.7369, lng: -9.1427 });
  await app.start({ records: { locations: [home, office] }, path: EDITOR });
  await app.button("Place").click();
  await app.button("Use my location").click();

  const offered = page.getByRole("dialog").getByRole("radio");
  await expect(offered).toHaveText([/^Home.*52 m away/]);
  await offered.click();
  await expect(app.button("Home")).toBeVisible();
  expect(await app.query("SELECT locationId FROM entries")).toEqual([{ locationId: home.id }]);
});

for (const location of ["denied", "no fix"]) {
  test(`location ${location} leads straight to typing a name`, async ({ app, page }) => {
    await app.start({ records: {}, path: EDITOR });
    await app.button("Place").click();
    await app.setPhone({ location });
    await app.button("Use my location").click();
    await page.clock.fastForward(10_000);

    await expect(page.getByText("Type the place’s name instead.")).toBeVisible();
    await expect(app.textbox("Place name")).toBeFocused();
    await page.keyboard.type("The allotment");
    await app.button("Done").click();
    await expect(app.button("The allotment")).toBeVisible();
    expect(await placeOfToday(app)).toEqual([{ name: "The allotment", lat: 0, lng: 0, manual: 1 }]);
  });
}

test("a place is renamed and deleted in Settings, and a typed one has no map", async ({
  app,
  page,
}) => {
  const shed = aLocation("Shed", { lat: 0, lng: 0, manual: true });
  const entries = ["2027-01-10", "2027-01-11"].map((date) =>
    anEntry(date, { locationId: shed.id }),
  );
  await app.start({ records: { locations: [home, shed], entries }, path: "/settings/places" });

  await app.button("Shed 2 days").click();
  await app.textbox("Name").fill(" ");
  await expect(page.getByRole("img", { name: /^Map/ })).toHaveCount(0);
  await app.button("Save").click();
  await expect(page.getByText("Give the place a name.")).toBeVisible();
  await app.textbox("Name").fill("Workshop");
  await app.button("Save").click();

  await app.button("Workshop 2 days").click();
  await app.button("Delete place").click();
  await app.button("Delete").click();
  await expect(page.getByText("1 place")).toBeVisible();
  expect(await app.query("SELECT locationId FROM entries")).toEqual([
    { locationId: null },
    { locationId: null },
  ]);
});
