import { CACHE_FOLDERS } from "../constants/cacheFolders";
import { writeArchive } from "../domain/formats/writers/archive";
import { writeCsv } from "../domain/formats/writers/csv";
import { writeJson } from "../domain/formats/writers/json";
import { unwatched } from "../domain/progress";
import { asUtf8 } from "../domain/text";
import { readWholeJournal } from "./wholeJournal";

const asBytes = (writeText) => (records, options, write) =>
  writeText(records, options, (text) => write(asUtf8(text)));

const KINDS = {
  zip: { write: writeArchive, mimeType: "application/zip", uti: "public.zip-archive" },
  json: { write: asBytes(writeJson), mimeType: "application/json", uti: "public.json" },
  csv: {
    write: asBytes(writeCsv),
    mimeType: "text/csv",
    uti: "public.comma-separated-values-text",
  },
};

/**
 * Writes the journal to the cache as a "zip", "json" or "csv", in place of the last export.
 * Resolves to its `{ uri, mimeType, uti }`.
 */
export async function writeExport(journal, kind, report = unwatched) {
  const { files, clock } = journal.ports;
  const { write, ...type } = KINDS[kind];
  const removeExports = () => files.remove(files.cacheUri(CACHE_FOLDERS.exports));
  const uri = files.cacheUri(`${CACHE_FOLDERS.exports}/dayhue-${clock.today()}.${kind}`);

  await removeExports();
  try {
    const records = await journal.database.read((db) => readWholeJournal(journal, db, report));
    const readPhoto = ({ localUri }) => files.read(files.documentUri(localUri));
    const options = { now: clock.now(), formats: journal.formats, readPhoto, report };
    const writer = await files.openWriter(uri);
    await write(records, options, writer.write).finally(writer.close);
    return { uri, ...type };
  } catch (error) {
    await removeExports();
    throw error;
  }
}
