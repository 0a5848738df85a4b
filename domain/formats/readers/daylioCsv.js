import en from "dayjs/locale/en";
import { partsOf, toDay, weekdayOf } from "../../days";
import { shortened } from "../../text";
import { importing } from "../importing";
import { settleDates } from "../importing/dates";
import { readTime } from "../importing/dateSpellings";
import { asKeyword } from "../importing/loose";
import { FIVE_STEPS } from "../importing/moods";
import { findHeader, readTable } from "../importing/table";
import { BUILT_IN_MOODS, daylioNote } from "./daylioWords";

const DATE_COLUMNS = ["full date", "year", "date", "weekday", "time"];
const COLUMNS = [...DATE_COLUMNS, "mood", "activities", "scales", "note title", "note"];

const isHeader = (names) =>
  names.includes("mood") &&
  (names.includes("full date") ||
    ["year", "date", "activities"].every((one) => names.includes(one)));

const piped = (text) => text.split("|").filter((part) => part.trim());

export const daylioCsv = {
  source: "daylio",
  recognises: ({ text }) => Boolean(text && findHeader(text, isHeader)),
  read: importing(async ({ text }, context) => {
    const moments = await settleDates(await readRows(text, context), context, fitsItsRow);
    const moods = moodsByName(new Set(moments.map(({ moodName }) => moodName)));
    for (const moment of moments) moment.moods = moods.get(moment.moodName);
    // Daylio writes the newest first, which also orders the rows of one minute.
    return { moments: moments[0]?.date < moments.at(-1)?.date ? moments : moments.reverse() };
  }),
};

function readRows(text, { report, findings }) {
  const header = findHeader(text, isHeader);
  const strangers = header.names.filter((name) => name && !COLUMNS.includes(name));

  return readTable(text, header, report, ({ label, cell, overflow }) => {
    const time = readTime(cell("time"));
    if (!time && cell("time")) findings.remark("strangeTime", label.toLowerCase());
    for (const name of strangers.filter(cell))
      findings.remark("strangeColumn", `“${shortened(name)}”`);
    const note = cell("note") + overflow;
    return {
      label,
      dateText: cell("full date") || (cell("year") && `${cell("date")} ${cell("year")}`),
      dayAndMonth: cell("date"),
      weekday: cell("weekday"),
      time,
      moodName: cell("mood"),
      tags: piped(cell("activities")),
      noteHtml: daylioNote({ title: cell("note title"), note, scales: piped(cell("scales")) }),
    };
  });
}

/** A row tells its day three times over, so "4 March" or "Tuesday" can settle "03/04/2025". */
function fitsItsRow(date, { dayAndMonth, weekday }) {
  const [, dayOfMonth] = /^\D*(\d\d?)\D*$/.exec(dayAndMonth) ?? [];
  if (dayOfMonth) return partsOf(toDay(date)).dayOfMonth === Number(dayOfMonth);
  return asKeyword(en.weekdays[weekdayOf(toDay(date))]) === asKeyword(weekday);
}

/** A file has one language. In an English one, "super" is the person's own word, of any level. */
function moodsByName(names) {
  const used = new Set([...names].map(asKeyword));
  const matches = (language) => language.filter((name) => used.has(name)).length;
  const [builtIn] = Object.values(BUILT_IN_MOODS).sort((a, b) => matches(b) - matches(a));
  const moodOf = (name) => {
    const step = builtIn.indexOf(asKeyword(name));
    return { name: builtIn[step] ?? name, rating: FIVE_STEPS[step] ?? null };
  };
  return new Map([...names].map((name) => [name, name ? [moodOf(name)] : []]));
}
