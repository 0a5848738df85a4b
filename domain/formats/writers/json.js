import { eachSlice } from "../../progress";
import { EXPORT_FORMAT, EXPORT_VERSION, RECORD_NAMES, exportedSettingsOf } from "../exportSchema";

/** Gives `write` the export's text piece by piece, a record to a line. */
export async function writeJson(records, { now, report }, write) {
  const lists = Object.fromEntries(Object.keys(RECORD_NAMES).map((list) => [list, records[list]]));
  const emptyLists = Object.entries(lists).filter(([, list]) => list.length === 0);
  const head = {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: now.toISOString(),
    settings: exportedSettingsOf(records.settings),
    ...Object.fromEntries(emptyLists),
  };

  await write(JSON.stringify(head).slice(0, -1));
  await eachSlice(lists, "Writing the journal", report, (slice, list, start) => {
    const opening = start === 0 ? `,\n"${list}":[\n` : ",\n";
    const closing = start + slice.length === lists[list].length ? "\n]" : "";
    return write(opening + slice.map((record) => JSON.stringify(record)).join(",\n") + closing);
  });
  await write("}\n");
}
