import { isDate } from "../../days";
import { noteFromText } from "../../notes/text";
import { eachRecord } from "../../progress";
import { wallClockAt } from "../../zones";
import { recordLabel } from "../faults";
import { importing } from "../importing";
import { settleDates } from "../importing/dates";
import { asKeyword, asList, asText, indexById } from "../importing/loose";
import { SEVEN_STEPS } from "../importing/moods";

const RATINGS = [
  "extremely bad",
  "very bad",
  "bad",
  "neutral",
  "good",
  "very good",
  "extremely good",
];

const titleOf = (tag) => asText(tag?.title ?? tag?.name ?? tag);

/** `items` is a list, or in older files an object of them. */
function isPixy(json) {
  if (!json?.items || typeof json.items !== "object") return false;
  const items = Object.values(json.items);
  return items.length === 0 || items.some((item) => item?.date && item.rating);
}

export const pixy = {
  source: "pixy",
  recognises: ({ json }) => isPixy(json),
  read: importing(async ({ json }, context) => {
    const tags = indexById([...asList(json.settings?.tags), ...asList(json.tags)]);
    const people = indexById(json.people);
    const rows = [];
    await eachRecord(
      Object.values(json.items),
      "Reading the entries",
      context.report,
      (item, index) => {
        const label = recordLabel("entries", index, item);
        rows.push({ label, ...rowOf(item ?? {}, { tags, people }, context) });
      },
    );

    const moments = await settleDates(rows, context);
    for (const { date, photos } of moments)
      photos.forEach(() => context.findings.leaveOutPhoto(date));
    return { moments, listedTags: [...tags.values()].map(titleOf) };
  }),
};

function rowOf(item, { tags, people }, { timeZone }) {
  const name = asKeyword(item.rating);
  const sleep = asKeyword(item.sleep?.quality);
  const noteHtml = noteFromText(asText(item.message)) + noteFromText(sleep && `Sleep: ${sleep}`);
  const instant = instantOf(asText(item.dateTime));
  return {
    // The day is the one that Pixy wrote down, wherever the phone is now.
    dateText: asText(item.date),
    instant,
    // Time zones are slow, and only a note shows its time.
    time: instant && noteHtml ? wallClockAt(instant, timeZone).time : null,
    moods: name ? [{ name, rating: SEVEN_STEPS[RATINGS.indexOf(name)] ?? null }] : [],
    tags: [
      ...titlesOf(item.tags, tags),
      ...titlesOf(item.people, people),
      ...asList(item.emotions).map(asKeyword),
    ],
    noteHtml,
    photos: asList(item.photos),
  };
}

const instantOf = (text) => (isDate(text.slice(0, 10)) && Date.parse(text)) || null;

/** The oldest files spell a tag out on each item. */
const titlesOf = (links, known) =>
  asList(links).map((link) => titleOf(known.get(asText(link?.id ?? link)) ?? link));
