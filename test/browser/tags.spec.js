import { aTag, anEntry } from "../records";
import { expect, test } from "./fixtures";

const [summer, family, work] = ["Été", "family", "work"].map((name) => aTag(name));
const records = {
  tags: [summer, family, work],
  entries: [
    anEntry("2027-01-04", { tagIds: [work.id] }),
    anEntry("2027-01-05", { tagIds: [work.id] }),
    anEntry("2027-01-06", { tagIds: [work.id, family.id] }),
    anEntry("2027-01-07", { tagIds: [family.id] }),
  ],
};

test("the sheet offers the most used first, finds, and creates as you type", async ({
  app,
  page,
}) => {
  const offered = page.getByRole("dialog").getByRole("checkbox");
  await app.start({ records });
  await app.button("Write").click();
  await app.button("Tag").click();
  await expect(offered).toHaveText(["work", "family", "Été"]);

  await app.textbox("Find or create a tag").fill("ete");
  await expect(offered).toHaveText(["Été"]);
  await offered.click();
  await app.textbox("Find or create a tag").fill("x".repeat(31));
  await expect(page.getByText("Keep it to 30 characters or fewer.")).toBeVisible();
  await app.textbox("Find or create a tag").fill(" swim ");
  await app.button("Create “swim”").click();
  await expect(page.getByRole("checkbox", { checked: true })).toHaveText(["swim", "Été"]);

  await app.button("Done").click();
  await app.button("Save").click();
  await expect(app.button("Saved")).toBeVisible();
  await expect(app.button("swim")).toBeVisible();
});

test("Done keeps a whole name that was typed, but not a search", async ({ app, page }) => {
  await app.start({ records, path: "/entry/2027-01-04" });
  async function typeAndClose(text, pressed) {
    await app.button("Tag").click();
    await app.textbox("Find or create a tag").fill(text);
    if (pressed) await page.getByRole("checkbox", { name: pressed }).click();
    await app.button("Done").click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await typeAndClose("work", "work");
  await typeAndClose("fam");
  await typeAndClose("été");
  await typeAndClose("swim");

  await expect(app.button("swim")).toBeVisible();
  await expect(app.button(/^(work|fam|family|Été|swim)$/)).toHaveText(["Été", "swim"]);
});

test("Manage tags renames, recolours, merges and deletes", async ({ app, page }) => {
  await app.start({ records, path: "/settings/tags" });
  await app.button("work 3 days").click();
  await app.textbox("Name").fill("Office");
  await app.radio("Pink").click();
  await app.button("Save").click();

  await app.button("family 2 days").click();
  await app.textbox("Name").fill("OFFICE");
  await app.button("Save").click();
  await app.button("Merge").click();
  await expect(app.button("Office 4 days")).toBeVisible();

  await app.button("Été Not on any day").click();
  await app.button("Delete tag").click();
  await app.button("Delete").click();
  await expect(page.getByText("1 tag", { exact: true })).toBeVisible();
  expect(await app.query("SELECT name, color FROM tags")).toEqual([
    { name: "Office", color: "#D96BB1" },
  ]);
});
