import { anEvent } from "../records";
import { expect, test } from "./fixtures";

async function pick({ app, page }, row, value) {
  await app.button(new RegExp(`^${row}`)).click();
  await page.getByRole("dialog").getByRole("textbox").fill(value);
  await page.getByRole("dialog").getByRole("button", { name: "Done" }).click();
}

test("Acceptance 4, Recurring birthday: February 29 shows on the 28th in 2025", async ({
  app,
  page,
}) => {
  await app.start({ records: {}, path: "/calendar" });
  await app.button("Add an event").click();
  await app.textbox("Title").fill("Leap baby");
  await app.radio("Birthday").click();
  await pick({ app, page }, "Starts", "2024-02-29");
  await expect(app.radio("Yearly")).toBeChecked();
  await expect(page.getByText("Every year on Feb 29 (or Feb 28)")).toBeVisible();
  await app.button("Save").click();

  await app.button("January 2027").click();
  await app.button("2027").click();
  await app.button("2025").click();
  await app.button("February 2025").click();
  await expect(app.button(/event: Leap baby/)).toHaveAccessibleName(/^Friday, February 28,/);
  await expect(page.getByText("Fri, Feb 28, 2025 · 1st birthday")).toBeVisible();
});

test("the form says what is wrong, and a saved event shows on each day that it spans", async ({
  app,
  page,
}) => {
  await app.start({ records: {}, path: "/event/new?date=2027-01-04" });
  await pick({ app, page }, "Ends", "2027-01-06");
  await app.radio("Weekly").click();
  await pick({ app, page }, "Repeat until", "2027-01-10");
  await pick({ app, page }, "Starts", "2027-01-11");
  await app.button("Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Give the event a title.",
    "The repeats cannot end before the event starts.",
  ]);

  await app.textbox("Title").fill("Course");
  await app.radio("None").click();
  await page.getByRole("switch", { name: "All day" }).click();
  await pick({ app, page }, "Time", "14:30");
  await app.button("Save").click();
  await expect(app.button("Course Day 2 of 3")).toBeVisible();
  await app.button("Previous day").click();
  await expect(app.button(/^Course 2:30\sPM/)).toBeVisible();
});

test("the list sorts and filters events, and a series is edited and deleted whole", async ({
  app,
  page,
}) => {
  const events = [
    anEvent("Porto", "2027-01-24", { category: "trip" }),
    anEvent("Choir", "2026-09-02", { recurrence: "weekly" }),
    anEvent("Alps", "2027-01-02", { category: "trip", endDate: "2027-01-09" }),
  ];
  await app.start({ records: { events }, path: "/events" });
  const rows = app.button(/^(Porto|Choir|Alps)/);
  await expect(rows).toHaveText([/Choir.*tomorrow/, /Porto.*in 12 days/, /Alps.*3 days ago/]);
  await app.radio("Trips").click();
  await expect(rows).toHaveText([/Porto/, /Alps/]);
  await app.radio("All").click();

  await app.button(/^Choir/).click();
  await expect(page.getByText("Changes apply to the whole series")).toBeVisible();
  await app.textbox("Title").fill("Choir practice");
  await app.button("Save").click();
  await app.button(/^Choir practice/).click();
  await app.button("Delete event").click();
  await expect(page.getByRole("dialog")).toContainText("The whole series");
  await app.button("Delete").click();
  await expect(rows).toHaveCount(2);

  await app.restart(`/event/${events[1].id}`);
  await expect(app.heading("Nothing here")).toBeVisible();
});
