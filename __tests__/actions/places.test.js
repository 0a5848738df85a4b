import { eraseEntry } from "../../actions/eraseEntry";
import { addPlace, choosePlace, erasePlace, locate, renamePlace } from "../../actions/places";
import { entryQuery } from "../../storage/entries";
import { placeUsesQuery } from "../../storage/locations";
import { openTestJournal, stored } from "../../test/journal";
import { aLocation, anEntry } from "../../test/records";

const LISBON = { lat: 38.7223, lng: -9.1393 };
const PORTO = { lat: 41.1496, lng: -8.611 };

const placesIn = (journal) => stored(journal, placeUsesQuery);

test("a typed place is manual, and typing it again reuses it", async () => {
  const journal = await openTestJournal();
  await addPlace(journal, "2025-03-03", { name: "  Café  Été " });
  await addPlace(journal, "2025-03-04", { name: "CAFÉ ÉTÉ" });

  expect(await placesIn(journal)).toMatchObject([
    { name: "Café Été", lat: 0, lng: 0, manual: true, days: 2 },
  ]);
});

test.each([
  [" ", "Give the place a name."],
  ["x".repeat(81), "Keep it to 80 characters or fewer."],
])("the typed name %p is refused", async (name, message) => {
  const journal = await openTestJournal();

  await expect(addPlace(journal, "2025-03-03", { name })).rejects.toThrow(message);
  expect(await placesIn(journal)).toEqual([]);
});

test("a fix needs no name, and is forgotten when it leaves its last day", async () => {
  const journal = await openTestJournal();
  await addPlace(journal, "2025-03-03", { name: "", fix: LISBON });
  expect(await placesIn(journal)).toMatchObject([{ name: "", ...LISBON, manual: false, days: 1 }]);

  await choosePlace(journal, "2025-03-03", null);
  expect(await placesIn(journal)).toEqual([]);
});

test("deleting an entry forgets where it was written, unless the place has a name", async () => {
  const journal = await openTestJournal();
  await addPlace(journal, "2025-03-03", { name: "", fix: LISBON });
  await addPlace(journal, "2025-03-04", { name: "Bakery", fix: PORTO });
  await eraseEntry(journal, "2025-03-03");
  await eraseEntry(journal, "2025-03-04");

  expect(await placesIn(journal)).toMatchObject([{ name: "Bakery", days: 0 }]);
});

test("a fix puts a typed place on the map, but a namesake far away stays apart", async () => {
  const journal = await openTestJournal();
  await addPlace(journal, "2025-03-03", { name: "Bakery" });
  await addPlace(journal, "2025-03-04", { name: "bakery", fix: LISBON });
  await addPlace(journal, "2025-03-05", { name: "Bakery", fix: PORTO });

  expect(await placesIn(journal)).toMatchObject([
    { name: "Bakery", ...LISBON, manual: false, days: 2 },
    { name: "Bakery", ...PORTO, days: 1 },
  ]);
});

describe("with a saved place and a slip of it", () => {
  const home = aLocation("Home", LISBON);
  const slip = aLocation("Hmoe", { lat: 0, lng: 0, manual: true });
  const records = {
    locations: [home, slip],
    entries: [
      anEntry("2025-03-03", { locationId: home.id, rating: 7 }),
      anEntry("2025-03-04", { locationId: slip.id }),
    ],
  };

  test("renaming one to the other makes them one", async () => {
    const journal = await openTestJournal({ records });
    await renamePlace(journal, slip, "home");

    expect(await placesIn(journal)).toEqual([{ ...home, days: 2 }]);
  });

  test("deleting one keeps its days", async () => {
    const journal = await openTestJournal({ records });
    await erasePlace(journal, home.id);

    expect(await placesIn(journal)).toEqual([{ ...slip, days: 1 }]);
    const entry = await stored(journal, entryQuery("2025-03-03"));
    expect(entry).toMatchObject({ rating: 7, locationId: null });
  });
});

test("the ten seconds for a fix start once permission is given", async () => {
  jest.useFakeTimers();
  const after = (seconds, value) => () =>
    new Promise((resolve) => setTimeout(resolve, seconds * 1000, value));
  const withFixAfter = (seconds) =>
    locate({
      ports: { position: { requestAccess: after(30, true), fix: after(seconds, LISBON) } },
    });

  const outcomes = Promise.all([withFixAfter(9.9), withFixAfter(10.1)]);
  await jest.runAllTimersAsync();
  jest.useRealTimers();
  expect(await outcomes).toEqual([{ fix: LISBON }, { trouble: "noFix" }]);
});
