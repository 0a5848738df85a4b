// npm run -s inspect -- [--today DAY] [--export] FILE…
// Reads each file with the app's own readers and rules, and prints one line of JSON for it.
import dayjs from "dayjs";
import { parseArgs } from "node:util";
import { isDate } from "../domain/days";
import { readJournalFile } from "../domain/formats/readJournalFile";
import { writeJson } from "../domain/formats/writers/json";
import { unwatched } from "../domain/progress";
import { Refusal } from "../domain/refusal";
import { openReader } from "./openReader";
import { summaryOf } from "./summary";

const USAGE = "Usage: npm run -s inspect -- [--today YYYY-MM-DD] [--export] FILE…";
const OPTIONS = {
  today: { type: "string", default: dayjs().format("YYYY-MM-DD") },
  export: { type: "boolean", default: false },
};

async function inspect(path, { today, export: asExport }) {
  const file = await openReader(path);
  try {
    const reading = await readJournalFile(file, { today, timeZone: "UTC" });
    return asExport ? await exportOf(reading.records) : summaryOf(reading, today);
  } finally {
    await file.close();
  }
}

async function exportOf(records) {
  const pieces = [];
  await writeJson(records, { now: new Date(), report: unwatched }, (text) => pieces.push(text));
  return JSON.parse(pieces.join(""));
}

/** Node's errors about a path or an option have a code. Any other that is no refusal is a bug. */
function complain(error, prefix = "") {
  if (!(error instanceof Refusal) && !error.code) throw error;
  console.error(prefix + error.message);
  process.exitCode = 1;
}

async function main() {
  const { values, positionals: paths } = parseArgs({ options: OPTIONS, allowPositionals: true });
  if (paths.length === 0 || !isDate(values.today)) throw new Refusal(USAGE);
  for (const path of paths) {
    await inspect(path, values).then(
      (result) => console.log(JSON.stringify(result)),
      (error) => complain(error, paths.length > 1 ? `${path}: ` : ""),
    );
  }
}

main().catch(complain);
