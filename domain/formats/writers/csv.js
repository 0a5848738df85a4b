import Papa from "papaparse";
import { moodOf } from "../../../constants/moods";
import { textOfNote } from "../../notes/text";
import { eachSlice } from "../../progress";
import { daysOf } from "./days";

// A spreadsheet would run such a cell. Papa's own pattern misses those of more than one line.
const FORMULA = /^[=+\-@\t\r]/;

const COLUMNS = {
  Date: ({ date }) => date,
  Rating: ({ rating }) => rating,
  Mood: ({ rating }) => rating && moodOf(rating).word,
  Tags: ({ tags }) => tags.join(", "),
  Place: ({ place }) => place,
  Bookmarked: ({ bookmarked }) => (bookmarked ? "yes" : ""),
  Photos: ({ photos }) => photos.length,
  Note: ({ noteHtml }) => textOfNote(noteHtml),
};

const countCell = (checkIn) => (checkIn?.skipped ? "skipped" : checkIn?.count);

// Text is always quoted, so a spreadsheet that splits at semicolons cannot find a formula in it.
const linesOf = (rows) =>
  Papa.unparse(rows, { escapeFormulae: FORMULA, quotes: (cell) => typeof cell === "string" }) +
  "\r\n";

/** A row for each day, ending in a column for each habit. */
export async function writeCsv(records, { report }, write) {
  const { habits } = records;
  const rowOf = (day) => [
    ...Object.values(COLUMNS).map((cellOf) => cellOf(day)),
    ...habits.map(({ id }) => countCell(day.checkIns.get(id))),
  ];
  const header = [...Object.keys(COLUMNS), ...habits.map(({ name }) => name)];

  // Excel reads a file as UTF-8 only if it begins with this mark.
  await write(Papa.BYTE_ORDER_MARK + linesOf([header]));
  await eachSlice({ days: daysOf(records) }, "Writing your days", report, (days) =>
    write(linesOf(days.map(rowOf))),
  );
}
