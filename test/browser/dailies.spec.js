import { march } from "../habits";
import { aCheckIn, aHabit, anEntry } from "../records";
import { expect, test } from "./fixtures";

const noon = (dayOfMonth) => `${march(dayOfMonth)}T12:00Z`;
const doneOn = (habit, days) => ({
  habits: [habit],
  checkIns: days.map((day) => aCheckIn(habit, march(day))),
});
const figure = (page, name) => page.getByRole("group", { name, exact: true });

async function drag(page, locator, { right = 0, down = 0, holdMs = 0 }) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 8 });
  await page.mouse.up();
}

test("Acceptance 5, Weekday habit: not due on a Tuesday, and consistency is unchanged", async ({
  app,
  page,
}) => {
  const gym = aHabit("Gym", { scheduleType: "weekdays", weekdays: [1, 3, 5] });
  await app.start({ now: noon(10), records: doneOn(gym, [3, 7, 10]), path: "/dailies" });
  await expect(page.getByText("75% over the last 30 days")).toBeVisible();

  await page.clock.fastForward("24:00:00");
  await app.tab("Today").click();
  await expect(app.button("Tuesday, March 11")).toBeVisible();
  await expect(app.button("1 not due")).toBeVisible();
  await expect(app.checkIn("Gym")).toHaveCount(0);

  await app.button("1 not due").click();
  await app.checkIn("Gym").click();
  await expect(app.checkIn("Gym, Extra · 2 in a row")).toBeChecked();
  await app.tab("Dailies").click();
  await expect(page.getByText("75% over the last 30 days")).toBeVisible();
});

test("the form shows each error beside its field, then starts the habit", async ({ app, page }) => {
  await app.start({ now: noon(7), records: {}, path: "/dailies" });
  await expect(app.heading("Create your first habit")).toBeVisible();
  await app.button("Add a habit").click();
  await app.radio("Chosen days").click();
  await app.radio("Timer").click();
  await app.button("Save").click();
  await expect(page.getByText("Give the habit a name.")).toBeInViewport();
  await expect(page.getByText("Choose at least one day.")).toBeInViewport();

  await app.textbox("Name").fill("Piano");
  await page.getByRole("checkbox", { name: "Friday" }).click();
  await page.getByRole("checkbox", { name: "Monday" }).click();
  await app.button("More times a day").click();
  await expect(page.getByRole("alert")).toHaveCount(0);
  await expect(figure(page, "Preview")).toContainText("Mon, Fri, twice a day");
  await app.button("Save").click();

  await app.tab("Today").click();
  await expect(app.checkIn("Piano, 0 of 2")).toBeVisible();
});

test("Back asks before it throws a typed name away", async ({ app }) => {
  await app.start({ records: {}, path: "/habit/new" });
  await app.textbox("Name").fill("Piano");
  await app.button("Back").click();
  await app.button("Keep editing").click();
  await expect(app.textbox("Name")).toHaveValue("Piano");

  await app.button("Back").click();
  await app.button("Discard").click();
  await expect(app.heading("Today")).toBeVisible();
});

test("a count fills up tap by tap or in one swipe, and one can be taken back", async ({
  app,
  page,
}) => {
  await app.start({ records: { habits: [aHabit("Water", { targetPerDay: 8 })] } });
  await app.checkIn("Water").click();
  await app.checkIn("Water").click();
  await app.button("Take one back from Water").click();
  await expect(app.checkIn("Water, 1 of 8")).not.toBeChecked();

  await drag(page, app.button("Options for Water"), { right: 110 });
  await expect(app.checkIn("Water, 8 of 8")).toBeChecked();
  await page.waitForTimeout(300);
  await drag(page, app.button("Options for Water"), { right: -110 });
  await expect(app.checkIn("Water, 7 of 8")).not.toBeChecked();
});

test("skipping a past day mends the streak", async ({ app, page }) => {
  await app.start({ now: noon(7), records: doneOn(aHabit("Walk"), [3, 4, 5]) });
  await app.button("Previous day").click();
  await app.button("Options for Walk").click();
  await page.getByRole("button", { name: /^Skip this day/ }).click();
  await expect(app.checkIn("Walk, Skipped")).toBeVisible();

  await app.button("Next day").click();
  await expect(app.checkIn("Walk, 3 in a row")).toBeVisible();
});

test("a new schedule leaves the past's figures alone", async ({ app, page }) => {
  const gym = aHabit("Gym", { scheduleType: "weekdays", weekdays: [1, 3, 5] });
  await app.start({
    now: noon(17),
    records: doneOn(gym, [3, 5, 7, 10, 12, 14]),
    path: `/habit/${gym.id}`,
  });
  await app.button("Edit habit").click();
  await app.radio("Every day").click();
  await app.button("Save").click();

  await expect(page.getByText("Every day · started Mar 3")).toBeVisible();
  await expect(figure(page, "Consistency 100%, 6 of 6 due days")).toBeVisible();
  await expect(figure(page, "6 in a row")).toBeVisible();
});

test("a habit's page fixes a past day, and shows the notes of its days", async ({ app, page }) => {
  const walk = aHabit("Walk");
  const entries = [anEntry(march(4), { rating: 8, noteHtml: "<p>Along the river</p>" })];
  await app.start({
    now: noon(7),
    records: { ...doneOn(walk, [3, 5, 6]), entries },
    path: `/habit/${walk.id}`,
  });
  await expect(figure(page, "Consistency 75%, 3 of 4 due days")).toBeVisible();
  await expect(app.button("Tuesday: 0 of 1 due day, 0%")).toBeVisible();

  await page.getByRole("checkbox", { name: "Tuesday, March 4, Missed" }).click();
  await expect(figure(page, "4 in a row")).toBeVisible();
  await expect(page.getByText(/4 more rated days with it done, and 5 more/)).toBeVisible();
  await expect(page.getByRole("button", { name: /Along the river/ })).toBeVisible();
});

test("an archived habit is not missed while it is away", async ({ app, page }) => {
  const walk = aHabit("Walk");
  await app.start({ now: noon(5), records: doneOn(walk, [3, 4]), path: `/habit/${walk.id}` });
  await page.getByRole("button", { name: /^Archive/ }).click();
  await expect(app.heading("Today")).toBeVisible();
  await expect(app.checkIn("Walk")).toHaveCount(0);

  await page.clock.setSystemTime(noon(10));
  await app.restart("/habits/archived");
  await app.button("Restore Walk").click();
  await app.button("Back").click();
  await app.checkIn("Walk").click();
  await expect(app.checkIn("Walk, 3 in a row")).toBeChecked();
});

test("deleting a habit says how many check-ins go with it", async ({ app, page }) => {
  await app.start({ now: noon(7), records: doneOn(aHabit("Walk"), [3, 4, 6]), path: "/dailies" });
  await page.getByRole("button", { name: /^Walk/ }).click();
  await app.button("Delete habit").click();
  await expect(page.getByRole("dialog")).toContainText("3 check-ins");
  await app.button("Delete").click();
  await expect(app.heading("Create your first habit")).toBeVisible();
});

test("habits are reordered by button or by dragging", async ({ app, page }) => {
  const habits = ["Walk", "Read", "Swim"].map((name) => aHabit(name));
  await app.start({ records: { habits }, path: "/dailies" });
  await app.button("Reorder habits").click();
  await app.button("Move Swim up").click();
  await drag(page, page.getByText("Walk").filter({ visible: true }), { down: 160, holdMs: 600 });

  await app.restart();
  await expect(page.getByRole("button", { name: /^Options for/ })).toContainText([
    "Swim",
    "Read",
    "Walk",
  ]);
});

test("the week's first day moves a Sunday from one week to the next", async ({ app, page }) => {
  const swim = aHabit("Swim", {
    scheduleType: "timesPerWeek",
    timesPerWeek: 2,
    startDate: "2027-01-10",
  });
  await app.start({ records: { habits: [swim], checkIns: [aCheckIn(swim, "2027-01-10")] } });
  await expect(app.checkIn("Swim, 0 of 2 this week")).toBeVisible();

  await app.button("Settings").click();
  await page.getByRole("button", { name: /^Week starts on/ }).click();
  await app.radio("Sunday").click();
  await app.button("Back").click();
  await expect(app.checkIn("Swim, 1 of 2 this week")).toBeVisible();
});

test("a tick before a habit's start leaves every row under the finger", async ({ app, page }) => {
  const habits = [aHabit("Walk"), aHabit("Water", { targetPerDay: 8 })];
  await app.start({ now: noon(3), records: { habits } });
  await app.button("Previous day").click();
  await app.button("2 not due").click();
  await app.checkIn("Water").click();

  await expect(app.checkIn("Water, 1 of 8")).toBeVisible();
  await expect(page.getByRole("checkbox").first()).toHaveAccessibleName("Walk, Not due");
});

test("a double tap opens a page once, and closes it once", async ({ app, page }) => {
  const tapTwice = (button) => button.evaluate((node) => [node.click(), node.click()]);
  await app.start({ records: { habits: [aHabit("Walk")] }, path: "/dailies" });
  await tapTwice(app.button("New habit"));
  await app.textbox("Name").fill("Piano");
  await tapTwice(app.button("Save"));
  await tapTwice(page.getByRole("button", { name: /^Walk, Every day/ }));
  await tapTwice(page.getByRole("button", { name: /^Archive/ }));

  await expect(page.getByRole("button", { name: /^Archived/ })).toBeVisible();
  await expect(page.getByRole("button", { name: /^Piano/ })).toHaveCount(1);
});
