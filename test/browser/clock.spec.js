import { shiftDate } from "../../domain/days";
import { aCheckIn, aHabit } from "../records";
import { expect, test } from "./fixtures";

test("left open overnight, Today shows the new day before the tap", async ({ app, page }) => {
  await app.start({ now: "2027-01-12T22:30Z", records: { habits: [aHabit("Walk")] } });
  await expect(app.button("Tuesday, January 12")).toBeVisible();
  await app.leave();
  await page.clock.setSystemTime("2027-01-13T07:00Z");
  await app.comeBack();

  await expect(app.button("Wednesday, January 13")).toBeVisible();
  await app.checkIn("Walk").click();
  expect(await app.query("SELECT date FROM checkIns")).toEqual([{ date: "2027-01-13" }]);
});

test("midnight moves Today on, unless the person has stepped back", async ({ app, page }) => {
  await app.start({ now: "2027-01-12T23:50Z", records: {} });
  await expect(app.button("Tuesday, January 12")).toBeVisible();
  await page.clock.fastForward("10:00");
  await expect(app.button("Wednesday, January 13")).toBeVisible();

  await app.button("Previous day").click();
  await page.clock.fastForward("24:00:00");
  await expect(app.heading("2 days ago")).toBeVisible();
  await expect(app.button("Tuesday, January 12")).toBeVisible();
});

test.describe("on a flight west", () => {
  test.use({
    timezoneId: [({ browserName: _ }, provide) => provide(undefined), { scope: "test" }],
  });

  test("ratings keep their dates, and Today steps back", async ({ app, page, context }) => {
    const devTools = await context.newCDPSession(page);
    const travelTo = (timezoneId) => devTools.send("Emulation.setTimezoneOverride", { timezoneId });
    await travelTo("Asia/Singapore");
    await app.start({ now: "2027-02-10T07:00+08:00", records: {} });
    await app.button("Previous day").click();
    await app.rating(4).click();
    await app.button("Next day").click();
    await app.rating(8).click();

    await app.leave();
    await travelTo("America/Los_Angeles");
    await app.comeBack();

    await expect(app.button("Tuesday, February 9")).toBeVisible();
    await expect(app.rating(4)).toBeChecked();
    await app.tab("Calendar").click();
    await expect(page.getByRole("button", { name: /February 10.*8 of 10/ })).toBeVisible();
  });
});

test.describe("in New York", () => {
  test.use({ timezoneId: "America/New_York" });

  test("the 25-hour day is one day of a streak", async ({ app, page }) => {
    const walk = aHabit("Walk", { startDate: "2027-10-28" });
    const checkIns = Array.from({ length: 10 }, (_, i) =>
      aCheckIn(walk, shiftDate("2027-10-28", i)),
    );
    await app.start({ now: "2027-11-07T00:30-04:00", records: { habits: [walk], checkIns } });
    await app.checkIn("Walk").click();
    await page.clock.fastForward("24:00:00");

    await expect(app.button("Sunday, November 7")).toBeVisible();
    await expect(app.checkIn("Walk, 11 in a row")).toBeChecked();
  });
});
