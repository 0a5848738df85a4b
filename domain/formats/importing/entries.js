// A moment is one record of another app: a `date`, and any of a `time`, an `instant`, `moods`,
// `noteHtml`, `tags` by name and `bookmarked`. A day's moments become its one entry.
import { accentAt } from "../../../constants/accents";
import { addUnder, ascending } from "../../lists";
import { escapeText } from "../../notes/text";
import { eachRecord } from "../../progress";
import { remembering } from "../../remembering";
import { LONGEST_TAG_NAME } from "../../tags/schema";
import { foldCase, tidyName } from "../../text";
import { createMoodTally, ratedBy } from "./moods";
import { createNameFitter, idFromName } from "./names";

/** `listedTags` names all the tags that the other app keeps, used or not. */
export async function entriesOf({ moments, listedTags = [] }, { report, findings }) {
  const days = new Map();
  await eachRecord(moments, "Sorting the days", report, (moment) =>
    addUnder(days, moment.date, moment),
  );

  const [tags, moods] = [createTagList(findings), createMoodTally()];
  const [entries, keysByDate] = [[], new Map()];
  await eachRecord([...days.keys()].sort(), "Putting the days together", report, (date) => {
    const day = days.get(date).sort(inTimeOrder);
    const tagIds = day.flatMap((moment) => moment.tags ?? []).map(tags.idOf);
    keysByDate.set(date, day.flatMap((moment) => moment.moods ?? []).map(moods.keyOf));
    if (keysByDate.get(date).length > 1) findings.remark("joinedDay", date);
    if (tagIds.includes(null)) findings.remark("namelessTag", date);
    entries.push({
      id: `day-${date}`,
      date,
      noteHtml: day.length === 1 ? day[0].noteHtml : day.map(headedNote).join(""),
      tagIds: tagIds.filter(Boolean),
      bookmarked: day.some(({ bookmarked }) => bookmarked === true),
      status: "complete",
      createdAt: writtenAt(day[0]),
      updatedAt: writtenAt(day.at(-1)),
    });
  });

  for (const name of listedTags.map(tidyName)) {
    if (name && !tags.has(name)) findings.remark("unusedTag", name);
  }
  const scale = { moods: moods.list(), keysByDate };
  return { entries: await ratedBy(scale, entries, report), tags: tags.list(), scale };
}

/** By the person's own clock, so it names no time zone. */
export const writtenAt = ({ date, time }) => `${date}T${time ?? "12:00"}:00`;

const whenOf = ({ instant, time }) => instant ?? time ?? "";

const inTimeOrder = (a, b) => ascending(whenOf(a), whenOf(b));

/** It names the mood and not its rating, so that the note stays the same under any scale. */
function headedNote({ time, moods = [], noteHtml }) {
  if (!noteHtml) return "";
  const heading = [time, ...moods.map(({ name }) => name)].filter(Boolean).join(" · ");
  return heading ? `<p><b>${escapeText(heading)}</b></p>${noteHtml}` : noteHtml;
}

function createTagList(findings) {
  const tags = new Map();
  const fit = createNameFitter(LONGEST_TAG_NAME, findings);
  return {
    /** Null for a tag with no name. */
    idOf: remembering((written) => {
      const name = tidyName(written);
      if (!name) return null;
      const key = foldCase(name);
      if (!tags.has(key)) {
        tags.set(key, {
          id: `tag-${idFromName(name)}`,
          name: fit(name),
          color: accentAt(tags.size),
        });
      }
      return tags.get(key).id;
    }),
    has: (name) => tags.has(foldCase(name)),
    list: () => [...tags.values()],
  };
}
