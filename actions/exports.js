import { CACHE_FOLDERS } from "../constants/cacheFolders";
import { writeArchive } from "../domain/formats/writers/archive";
import { writeCsv } from "../domain/formats/writers/csv";
import { writeJson } from "../domain/formats/writers/json";
import { unwatched } from "../domain/progress";
import { readWholeJournal } from "./wholeJournal";

const asOneFile = (writeText) => (records, options, writePart) =>
  writePart((write) =>
    writeText(records, options, (text) => write(new TextEncoder().encode(text))),
  );

const KINDS = {
  zip: { write: writeArchive, mimeType: "application/zip", uti: "public.zip-archive" },
  json: { write: asOneFile(writeJson), mimeType: "application/json", uti: "public.json" },
  csv: {
    write: asOneFile(writeCsv),
    mimeType: "text/csv",
    uti: "public.comma-separated-values-text",
  },
};

/**
 * Writes the journal to the cache as a "zip", "json" or "csv", in place of the last export.
 * Resolves to its files as `{ uri, mimeType, uti }`: one, unless an archive needs more parts.
 */
export async function writeExport(journal, kind, report = unwatched) {
  const { files, clock } = journal.ports;
  const { write, ...type } = KINDS[kind];
  const removeExports = () => files.remove(files.cacheUri(CACHE_FOLDERS.exports));
  const parts = [];

  async function writePart(fill) {
    const suffix = parts.length === 0 ? "" : `-part-${parts.length + 1}`;
    const uri = files.cacheUri(`${CACHE_FOLDERS.exports}/dayhue-${clock.today()}${suffix}.${kind}`);
    parts.push({ uri, ...type });
    const writer = await files.openWriter(uri);
    await fill(writer.write).finally(writer.close);
  }

  await removeExports();
  try {
    const records = await journal.database.read((db) => readWholeJournal(journal, db, report));
    const readPhoto = ({ localUri }) => files.read(files.documentUri(localUri));
    const options = { now: clock.now(), formats: journal.formats, readPhoto, report };
    await write(records, options, writePart);
    return parts;
  } catch (error) {
    await removeExports();
    throw error;
  }
}
