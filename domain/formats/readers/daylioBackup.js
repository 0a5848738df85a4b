import { eachRecord } from "../../progress";
import { Refusal } from "../../refusal";
import { recordLabel } from "../faults";
import { importing } from "../importing";
import { textOfBase64 } from "../importing/base64";
import { UNDATED } from "../importing/dates";
import { dateFrom, timeFrom, twoDigits } from "../importing/dateSpellings";
import { asList, asNumber, asRecords, asText, indexById } from "../importing/loose";
import { FIVE_STEPS } from "../importing/moods";
import { UNREADABLE } from "../limits";
import { parseJson } from "../parseJson";
import { memberNamed } from "../zipReader";
import { createAlbum } from "./daylioAlbum";
import { routinesOfGoals } from "./daylioGoals";
import { BUILT_IN_MOODS, daylioNote } from "./daylioWords";

// Base64 that stands for an opening brace.
const ENCODED_JSON = /^\s*e[wy][\w+/]{14}/;

const journalAmong = (members) => memberNamed(members, "backup.daylio");
const isBackup = (json) => Array.isArray(json?.dayEntries);

/** A zip with photos, the bare base64 of older versions, or the JSON that either holds. */
export const daylioBackup = {
  source: "daylio",
  recognises: ({ json, text = "", members }) =>
    isBackup(json) || ENCODED_JSON.test(text) || Boolean(journalAmong(members)),
  read: importing(async ({ json, text, members }, context) => {
    const encoded = text ?? (await journalAmong(members)?.text(ENCODED_JSON));
    const backup = json ?? parseJson(await textOfBase64(encoded, context.report));
    if (!isBackup(backup)) throw new Refusal(UNREADABLE.foreign);

    const album = createAlbum(backup, members, context);
    const moments = await momentsOf(backup, album, context);
    for (const { name } of asRecords(backup.milestones)) {
      context.findings.leaveOut(asText(name) || "A day", "important days can be added as events.");
    }
    return {
      moments,
      listedTags: asRecords(backup.tags).map(({ name }) => asText(name)),
      routines: await routinesOfGoals(backup, context),
      photos: album.photos,
      photoFileOf: album.fileOf,
    };
  }),
};

async function momentsOf(backup, album, { report, findings }) {
  const [moods, tags, scales] = [backup.customMoods, backup.tags, backup.scales].map((list) =>
    indexById(list),
  );
  const moments = [];
  await eachRecord(backup.dayEntries, "Reading the entries", report, (entry, index) => {
    const { date, time } = wallClockOf(entry ?? {});
    if (!date) return findings.leaveOut(recordLabel("entries", index), UNDATED);
    album.add(entry, { date, time });
    const scaleLines = asRecords(entry.scaleValues).map((value) => scaleLine(value, scales));
    if (scaleLines.includes(null))
      findings.leaveOut(`Scale of ${date}`, "the value cannot be read.");
    moments.push({
      date,
      time,
      moods: asList(entry.mood).map((id) => moodOf(asText(id), moods)),
      tags: asList(entry.tags).map((id) => asText(tags.get(asText(id))?.name)),
      bookmarked: entry.isFavorite,
      noteHtml: daylioNote({
        title: asText(entry.note_title),
        note: asText(entry.note),
        scales: scaleLines.filter(Boolean),
      }),
    });
  });
  return moments;
}

/** An entry's months count from 0. Its instant is only for when those fields are missing. */
function wallClockOf({ year, month, day, hour, minute, datetime, timeZoneOffset }) {
  const shown = new Date(asNumber(datetime) + (asNumber(timeZoneOffset) || 0));
  return {
    date:
      dateFrom(asNumber(year), asNumber(month) + 1, asNumber(day)) ??
      dateFrom(shown.getUTCFullYear(), shown.getUTCMonth() + 1, shown.getUTCDate()),
    time:
      timeFrom(asNumber(hour), asNumber(minute)) ??
      timeFrom(shown.getUTCHours(), shown.getUTCMinutes()),
  };
}

/** Group 1 is the best of five. With no list of moods there are only Daylio's own, one a group. */
function moodOf(id, moods) {
  const mood = moods.get(id);
  const step = FIVE_STEPS.length - asNumber(moods.size > 0 ? mood?.mood_group_id : id);
  return {
    name: asText(mood?.custom_name) || (BUILT_IN_MOODS.english[step] ?? `Mood ${id}`),
    rating: FIVE_STEPS[step] ?? null,
  };
}

/** As Daylio's CSV spells it: "Stress: Low 2/5", "Sleep: 7:30". Null if it cannot be read. */
function scaleLine(value, scales) {
  const scale = scales.get(asText(value.id_scale));
  const line = (text) => (scale ? `${asText(scale.name)}: ${text}` : null);
  const points = asRecords(scale?.text_scale?.values);
  const index = points.findIndex(({ id }) => id === value.id_text_scale_value);
  if (index >= 0) return line(`${asText(points[index].name)} ${index + 1}/${points.length}`);
  const minutes = asNumber(value.time_value);
  if (minutes >= 0) return line(`${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`);
  return asText(value.number_value) ? line(asText(value.number_value)) : null;
}
