import { photoPathOf } from "../../photos/paths";
import { ARCHIVED_JSON, EXPORT_FORMAT } from "../exportSchema";
import { parseJson } from "../parseJson";
import { memberNamed } from "../zipReader";

const journalAmong = (members) => memberNamed(members, ARCHIVED_JSON);

/** Dayhue's own JSON export, and the full archive that holds it. */
export const dayhue = {
  source: "dayhue",
  recognises: ({ json, members }) =>
    json?.format === EXPORT_FORMAT || Boolean(journalAmong(members)),
  async read({ json, members }) {
    if (json) return { exported: json };
    const journal = journalAmong(members);
    const folder = journal.name.slice(0, -ARCHIVED_JSON.length);
    const byName = new Map(members.map((member) => [member.name, member]));
    return {
      exported: parseJson(await journal.text(/^\s*\{/)),
      photoFileOf: ({ id }) => byName.get(folder + photoPathOf(id)),
    };
  },
};
