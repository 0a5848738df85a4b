import { unwatched } from "../progress";
import { Refusal } from "../refusal";
import { checkExport } from "./checkExport";
import { textOfFile } from "./chunks";
import { MOST_BYTES, UNREADABLE } from "./limits";
import { parseJson } from "./parseJson";
import { READERS } from "./readers";
import { isZip, openZip } from "./zipReader";

// An object, or a list of them. A bracket before words is a table's title, such as "[2025]".
const JSON_OPENING = /^\s*(\{|\[\s*([[\]{]|$))/;

/**
 * Knows a file by its content, reads it, and checks every record. Gives `{ source, records,
 * imported, unknownMoods, leftOut, photoFileOf }`, or a Refusal that names the cause.
 */
export async function readJournalFile(file, { report = unwatched, ...clock } = {}) {
  const content = await contentOf(file, report);
  const reader = READERS.find(({ recognises }) => recognises(content));
  if (!reader) throw new Refusal(UNREADABLE.foreign);

  const { exported, ...findings } = await reader.read(content, { report, ...clock });
  return {
    source: reader.source,
    records: await checkExport(exported, report),
    unknownMoods: [],
    leftOut: [],
    photoFileOf: () => undefined,
    ...findings,
  };
}

async function contentOf(file, report) {
  if (file.size === 0) throw new Refusal(UNREADABLE.empty);
  if (await isZip(file)) return { members: await openZip(file, report) };
  if (file.size > MOST_BYTES) throw new Refusal(UNREADABLE.tooLarge);

  const text = await textOfFile(file, report);
  if (!/\S/.test(text)) throw new Refusal(UNREADABLE.empty);
  return JSON_OPENING.test(text) ? { json: parseJson(text) } : { text };
}
