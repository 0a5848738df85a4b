import { noteFromText } from "../../notes/text";
import { eachRecord } from "../../progress";
import { shortened } from "../../text";
import { recordLabel } from "../faults";
import { importing } from "../importing";
import { settleDates } from "../importing/dates";
import { asKeyword, asList, asNumber, asRecords, asText } from "../importing/loose";
import { FIVE_STEPS } from "../importing/moods";

const isDay = (day) =>
  Boolean(day?.date) && ["scores", "entries", "mood"].some((key) => key in day);

export const pixels = {
  source: "pixels",
  recognises: ({ json }) => Array.isArray(json) && json.some(isDay),
  read: importing(async ({ json }, context) => {
    const rows = [];
    await eachRecord(json, "Reading the entries", context.report, (day, index) => {
      const [label, dateText] = [recordLabel("entries", index, day), asText(day?.date)];
      // For a while a day held a list of records. Before and since, it is its own record.
      const inner = asRecords(day?.entries);
      for (const record of inner.length > 0 ? inner : [day ?? {}]) {
        const type = asText(record.type) || "Mood";
        if (asKeyword(type) === "mood") rows.push({ label, dateText, ...contentsOfRecord(record) });
        else context.findings.leaveOut(label, `“${shortened(type)}” is not a mood record.`);
      }
    });
    return { moments: await settleDates(rows, context) };
  }),
};

const contentsOfRecord = ({ scores, value, mood, notes, tags, emotions, isHighlighted }) => ({
  moods: asList(scores ?? value ?? mood)
    .map(asText)
    .filter(Boolean)
    .map(moodOf),
  noteHtml: noteFromText(asText(notes)),
  tags: [...asList(tags).flatMap(namesInGroup), ...asList(emotions)].map(asText),
  bookmarked: isHighlighted,
});

const namesInGroup = (group) => (typeof group === "string" ? group : asList(group?.entries));

function moodOf(score) {
  const rating = FIVE_STEPS[asNumber(score) - 1] ?? null;
  return { name: rating ? `${asNumber(score)} of 5` : score, rating };
}
