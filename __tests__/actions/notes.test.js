import { completeEntry } from "../../actions/entries";
import { eraseEntry } from "../../actions/eraseEntry";
import { followTypedNotes } from "../../actions/followTypedNotes";
import { addPrompt, leaveNote, readNote, storeNote, typeNote } from "../../actions/notes";
import { photoPathOf } from "../../domain/photos/paths";
import { entryQuery } from "../../storage/entries";
import { openTestJournal, restart, stored } from "../../test/journal";
import { aCheckIn, aHabit, aLocation, aPhoto, aTag, anEntry } from "../../test/records";

const [YESTERDAY, TODAY] = ["2025-03-06", "2025-03-07"];

const open = (records) => openTestJournal({ followers: [followTypedNotes], records });
const textOn = async (journal, date) => (await stored(journal, entryQuery(date))).noteText;

beforeEach(() => jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] }));
afterEach(() => jest.useRealTimers());

test("typing that never pauses is never more than half a second ahead of the disk", async () => {
  const journal = await open();
  for (let keys = 1; keys <= 60; keys++) {
    typeNote(journal, TODAY, "x".repeat(keys));
    await jest.advanceTimersByTimeAsync(25);
    expect((await textOn(journal, TODAY)).length).toBeGreaterThan(keys - 500 / 25);
  }
});

test.each(["inactive", "background"])("going %s stores each day's text at once", async (state) => {
  const journal = await open();
  typeNote(journal, YESTERDAY, "Then");
  typeNote(journal, TODAY, "Now");
  journal.ports.lifecycle.set(state);

  expect([await textOn(journal, YESTERDAY), await textOn(journal, TODAY)]).toEqual(["Then", "Now"]);
});

test("a key that arrives in the background waits for no timer", async () => {
  const journal = await open();
  journal.ports.lifecycle.set("background");
  typeNote(journal, TODAY, "Late");

  expect(await textOn(journal, TODAY)).toBe("Late");
});

test("closing the journal stores what is waiting, sanitised", async () => {
  const journal = await open();
  typeNote(journal, TODAY, '<div style="color:red">Last words<img src="x"></div>');

  const entry = await stored(await restart(journal), entryQuery(TODAY));
  expect(entry).toMatchObject({ noteHtml: "<div>Last words</div>", status: "draft" });
});

test("a key typed during a write is stored by the next one", async () => {
  const journal = await open();
  const stop = journal.database.onChange(() => typeNote(journal, TODAY, "One more"));
  typeNote(journal, TODAY, "One");
  await leaveNote(journal, TODAY);
  stop();
  await jest.advanceTimersByTimeAsync(500);

  expect(await textOn(journal, TODAY)).toBe("One more");
});

test("text that could not be stored outlives its editor, and is tried again", async () => {
  const journal = await open();
  typeNote(journal, TODAY, "Keep me");
  journal.ports.sqlite.failOnce(/COMMIT/);
  await expect(leaveNote(journal, TODAY)).rejects.toThrow("disk is full");
  expect([await readNote(journal, TODAY), await textOn(journal, TODAY)]).toEqual(["Keep me", ""]);

  await jest.advanceTimersByTimeAsync(2000);
  expect(await textOn(journal, TODAY)).toBe("Keep me");
});

test("empty lines make no entry, and typing after Save leaves it complete", async () => {
  const journal = await open();
  typeNote(journal, TODAY, "<div>&nbsp;</div><div><br></div>");
  await storeNote(journal, TODAY);
  expect((await stored(journal, entryQuery(TODAY))).id).toBeNull();

  typeNote(journal, TODAY, "Words");
  await storeNote(journal, TODAY);
  await completeEntry(journal, TODAY);
  typeNote(journal, TODAY, "More words");
  await storeNote(journal, TODAY);
  expect(await stored(journal, entryQuery(TODAY))).toMatchObject({
    noteText: "More words",
    status: "complete",
  });
});

test("a prompt goes under words that are not stored yet, and a double tap adds it once", async () => {
  const journal = await open();
  const prompt = { id: "quick-1", kind: "quick", text: "Tea & what?" };
  typeNote(journal, TODAY, "<div>Just typed</div>");
  await Promise.all([addPrompt(journal, TODAY, prompt), addPrompt(journal, TODAY, prompt)]);
  await leaveNote(journal, TODAY);

  expect(await stored(journal, entryQuery(TODAY))).toMatchObject({
    noteHtml: "<div>Just typed</div><h2>Tea &amp; what?</h2><div><br></div>",
    promptId: "quick-1",
  });
});

test("a prompt is ready to be answered before anything is written", async () => {
  const journal = await open();
  const events = [];
  journal.database.onChange(() => events.push("written"));
  const prompt = { id: "quick-1", kind: "quick", text: "Tea?" };
  await addPrompt(journal, TODAY, prompt, () => events.push("shown"));

  expect(events.slice(0, 2)).toEqual(["shown", "written"]);
});

describe("deleting an entry", () => {
  const [walk, work, home] = [aHabit("Walk"), aTag("work"), aLocation("Home")];
  const photos = [aPhoto(YESTERDAY), aPhoto(TODAY), aPhoto(TODAY)];
  const held = { rating: 7, tagIds: [work.id], locationId: home.id, bookmarked: true };
  const filesOf = ({ ports: { files } }) => files.list(files.documentUri("photos"));

  async function openFullDay() {
    const journal = await open({
      entries: [anEntry(YESTERDAY), anEntry(TODAY, held)],
      tags: [work],
      locations: [home],
      habits: [walk],
      checkIns: [aCheckIn(walk, TODAY)],
      photos,
    });
    const { files } = journal.ports;
    for (const { id } of photos) await files.write(files.documentUri(photoPathOf(id)), "jpeg");
    typeNote(journal, TODAY, "Still waiting");
    return journal;
  }

  test("takes all that it holds, files and waiting text too, and leaves the check-ins", async () => {
    const journal = await openFullDay();
    await eraseEntry(journal, TODAY);
    await jest.advanceTimersByTimeAsync(5000);

    const rowsOf = (sql) => journal.database.read((db) => db.all(sql));
    expect(await rowsOf("SELECT date FROM entries")).toEqual([{ date: YESTERDAY }]);
    expect(await rowsOf("SELECT id FROM photos")).toEqual([{ id: photos[0].id }]);
    expect(await rowsOf("SELECT date FROM entryTags")).toEqual([]);
    expect(await rowsOf("SELECT date FROM checkIns")).toEqual([{ date: TODAY }]);
    expect(await filesOf(journal)).toEqual([`${photos[0].id}.jpg`]);
  });

  test("takes nothing if it fails", async () => {
    const journal = await openFullDay();
    journal.ports.sqlite.failOnce(/COMMIT/);
    await expect(eraseEntry(journal, TODAY)).rejects.toThrow("disk is full");
    await jest.advanceTimersByTimeAsync(500);

    expect(await stored(journal, entryQuery(TODAY))).toMatchObject({
      ...held,
      noteText: "Still waiting",
    });
    expect(await filesOf(journal)).toHaveLength(3);
  });
});
