// CSV as apps write it, and as spreadsheets save it again.
import Papa from "papaparse";
import { Refusal } from "../../refusal";
import { withThousands } from "../../text";
import { faultIn } from "../faults";
import { MOST_ROWS, UNREADABLE } from "../limits";
import { asKeyword } from "./loose";

const DELIMITERS = [", ", ",", "; ", ";", "\t"];
const HEADER_WITHIN = 8192;
const CHUNK = 65_536;
const LONGEST_ROW = 4_000_000;
// In one chunk. The parser searches the rest of the row again for each.
const MOST_STRAY_QUOTES = 5000;

const withPlainLineEnds = (text) => text.replace(/\r\n?/g, "\n");
const rowLabel = (index) => `Row ${withThousands(index + 1)}`;
const holdsWords = (cells) => cells.some((cell) => /[^\s`=-]/.test(cell));

/** The first row whose names pass `isHeader`, as `{ names, index, delimiter }`, or null. */
export function findHeader(text, isHeader) {
  const top = withPlainLineEnds(text.slice(0, HEADER_WITHIN));
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(top, { delimiter, newline: "\n" });
    const index = data.findIndex((cells) => isHeader(cells.map(asKeyword)));
    if (index >= 0) return { names: data[index].map(asKeyword), index, delimiter };
  }
  return null;
}

/**
 * What `recordOf({ label, cell, overflow })` makes of each row under the header that is not blank.
 * `cell(name)` is a column's text, and `overflow` is what lies past the last column, as the
 * rest of a note does once it has lost its quotes.
 */
export async function readTable(text, { names, index: headerIndex, delimiter }, report, recordOf) {
  const records = [];
  const columns = new Map(names.map((name) => [name, names.indexOf(name)]));
  const width = names.findLastIndex(Boolean) + 1;
  await eachRow(withPlainLineEnds(text), delimiter, report, (cells, index) => {
    if (index <= headerIndex || !holdsWords(cells)) return;
    const cell = (name) => cells[columns.get(name)]?.trim() ?? "";
    const overflow = ["", ...cells.slice(width).filter((spilt) => spilt.trim())].join(delimiter);
    records.push(recordOf({ label: rowLabel(index), cell, overflow }));
  });
  return records;
}

function eachRow(text, delimiter, report, visit) {
  let [rows, taken] = [0, 0];

  async function takeChunk({ data, errors, meta }) {
    taken += CHUNK;
    // A stray quote inside one line is harmless. One that runs on swallows the rows below it.
    const runaway =
      errors[MOST_STRAY_QUOTES] ??
      errors.find(
        ({ code, row }) =>
          code === "MissingQuotes" || data[row]?.some((cell) => cell.includes("\n")),
      );
    if (runaway || taken - meta.cursor > LONGEST_ROW) {
      const label = rowLabel(rows + (runaway?.row ?? data.length));
      throw faultIn(label, "is cut off, or has a quotation mark that is never closed");
    }
    if (rows + data.length > MOST_ROWS) throw new Refusal(UNREADABLE.tooManyRows);
    for (const cells of data) visit(cells, rows++);
    await report("Reading the rows", Math.min(1, taken / text.length));
  }

  return new Promise((complete, fail) => {
    Papa.parse(text, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK,
      chunk(results, parser) {
        parser.pause();
        takeChunk(results).then(parser.resume).catch(fail);
      },
      complete,
    });
  });
}
