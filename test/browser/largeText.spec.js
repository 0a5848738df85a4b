import { aHabit } from "../records";
import { expect, test } from "./fixtures";

const LONGEST = "Practise the violin before breakfast too";
const records = {
  habits: [
    aHabit(LONGEST, { targetPerDay: 2, reminderTime: "08:00" }),
    aHabit("Meditation"),
    aHabit("Stretching", { archived: true }),
  ],
  settings: { reminderTime: "22:30" },
};

test.use({ viewport: { width: 360, height: 640 } });

/**
 * Runs in the page. Doubles the text that is new there, as a phone at 200% would, and lists each
 * word that is then broken, off the side, or on top of another word or an icon.
 */
function faultsInLargeText() {
  const isOnPage = (one) =>
    one.checkVisibility() && !one.closest("div[aria-hidden=true], a[role=tab]");
  const texts = [...document.querySelectorAll("[dir=auto]")].filter(isOnPage);
  for (const text of texts.filter(({ dataset }) => !dataset.enlarged)) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    // Text holds a title to one and a half times its size.
    const scale = parseFloat(fontSize) >= 28 ? 1.5 : 2;
    text.dataset.enlarged = true;
    text.style.fontSize = `calc(${fontSize} * ${scale})`;
    text.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }

  const faults = [];
  const boxes = [...document.querySelectorAll("svg.lucide")]
    .filter(isOnPage)
    .map((icon) => ({ name: "an icon", box: icon.getBoundingClientRect() }));
  const isWhole = (text) => getComputedStyle(text).textOverflow !== "ellipsis";
  for (const node of texts.filter(isWhole).flatMap((text) => [...text.childNodes])) {
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\d]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [box, secondLine] = range.getClientRects();
      const under = boxes.find(
        ({ box: other }) =>
          Math.min(box.right, other.right) - Math.max(box.left, other.left) > 1 &&
          Math.min(box.bottom, other.bottom) - Math.max(box.top, other.top) > 1,
      );
      if (secondLine) faults.push(`${word} is broken`);
      if (box.left < 0 || box.right > window.innerWidth) faults.push(`${word} is off the side`);
      if (under) faults.push(`${word} overlaps ${under.name}`);
      boxes.push({ name: word, box });
    }
  }
  return faults;
}

async function expectLegible(landmark) {
  await landmark.waitFor();
  expect.soft(await landmark.page().evaluate(faultsInLargeText)).toEqual([]);
}

test("at 200%, every rating, every check-in and Save can be reached", async ({ app }) => {
  await app.start({ records });
  await expectLegible(app.checkIn(LONGEST));

  for (let rating = 1; rating <= 10; rating++) {
    await app.rating(rating).click();
    await expect(app.rating(rating)).toBeChecked();
  }
  for (const habit of [LONGEST, LONGEST, "Meditation"]) await app.checkIn(habit).click();
  await app.button("Save").click();

  expect(await app.query("SELECT rating, status FROM entries")).toEqual([
    { rating: 10, status: "complete" },
  ]);
  expect(await app.query("SELECT sum(count) AS ticks FROM checkIns")).toEqual([{ ticks: 3 }]);
});

test("at 200%, what stands beside a name leaves its words whole", async ({ app, page }) => {
  await app.start({ records });
  await app.button("Settings").click();
  await expectLegible(page.getByText("10:30 PM", { exact: true }));

  await app.button("Back").click();
  await app.tab("Dailies").click();
  const archived = page.getByRole("button", { name: /^Archived/ });
  await expectLegible(archived);

  await archived.click();
  await expectLegible(app.button("Restore Stretching"));

  await app.button("Back").click();
  await page.getByRole("button", { name: new RegExp(`^${LONGEST}`) }).click();
  await app.button("Edit habit").click();
  await expectLegible(app.heading("Edit habit"));
});
