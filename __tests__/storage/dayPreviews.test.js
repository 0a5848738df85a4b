import { dayPreviewsQuery } from "../../storage/dayPreviews";
import { openTestJournal, stored } from "../../test/journal";
import { aLocation, aPhoto, aTag, anEntry } from "../../test/records";

const [work, family] = [aTag("work"), aTag("family")];
const river = aLocation("Riverside");

test("previews come in the order asked for, with each day's place, tags and photos", async () => {
  const photos = [aPhoto("2025-03-03"), aPhoto("2025-03-03", { missing: true })];
  const full = {
    rating: 8,
    bookmarked: true,
    noteHtml: `<p>${"word ".repeat(200)}</p>`,
    locationId: river.id,
    tagIds: [work.id, family.id],
  };
  const entries = [anEntry("2025-03-03", full), anEntry("2025-03-05", { rating: 2 })];
  const journal = await openTestJournal({
    records: { entries, photos, tags: [family, work], locations: [river] },
  });

  const query = dayPreviewsQuery(["2025-03-05", "2025-03-04", "2025-03-03"]);
  expect([...(await stored(journal, query)).values()]).toMatchObject([
    { date: "2025-03-05", rating: 2, bookmarked: false, location: null, tagNames: [], photos: [] },
    { date: "2025-03-04" },
    {
      date: "2025-03-03",
      bookmarked: true,
      noteStart: "word ".repeat(56),
      location: { name: "Riverside", manual: false },
      tagNames: ["work", "family"],
      photos: [
        { id: photos[0].id, missing: false },
        { id: photos[1].id, missing: true },
      ],
    },
  ]);
});
