import { eachSlice, unwatched } from "../progress";
import { Refusal } from "../refusal";
import { requireConsistent } from "./consistency";
import { EXPORT_FORMAT, EXPORT_VERSION, RECORD_NAMES, exportSchema } from "./exportSchema";
import { faultIn, recordLabel, wrongFieldIn } from "./faults";
import { UNREADABLE } from "./limits";
import { respelt, withArchivePauses } from "./respell";

/** An export's lists and settings, checked and with every optional field filled in. */
export async function checkExport(exported, report = unwatched) {
  const lists = listsOf(exported);
  const records = Object.fromEntries(Object.keys(lists).map((list) => [list, []]));

  await eachSlice(lists, "Checking the journal", report, (slice, list, start) => {
    const given = slice.map((record) => respelt(record, list));
    const checked = parse(exportSchema.shape[list], given, ([index, ...path], hint) =>
      wrongFieldIn(recordLabel(list, start + index, given[index]), given[index], path, hint),
    );
    records[list].push(...checked);
  });
  requireConsistent(records);

  const given = respelt(exported.settings ?? {}, "settings");
  const settings = parse(exportSchema.shape.settings, given, (path, hint) =>
    wrongFieldIn("Its list of settings", given, path, hint),
  );
  return { ...records, habits: withArchivePauses(records), settings };
}

function listsOf(exported) {
  if (exported?.format !== EXPORT_FORMAT) throw new Refusal(UNREADABLE.foreign);
  if (exported.version > EXPORT_VERSION) throw new Refusal(UNREADABLE.newer);
  if (exported.version !== EXPORT_VERSION) throw wrongFieldIn("It", exported, ["version"]);
  if (!exported.entries) throw faultIn("It", "has no list of entries");

  return Object.fromEntries(
    Object.keys(RECORD_NAMES).map((list) => {
      const records = exported[list] ?? [];
      if (!Array.isArray(records)) throw faultIn(`Its “${list}”`, "should be a list");
      return [list, records];
    }),
  );
}

function parse(schema, value, refusalAt) {
  // Zod's own messages are for developers, so only those that a schema words itself are kept.
  const { success, data, error } = schema.safeParse(value, { error: () => " " });
  if (success) return data;
  throw refusalAt(error.issues[0].path, error.issues[0].message);
}
