import { Uint8ArrayReader, ZipWriter } from "@zip.js/zip.js/index-native.js";
import { asUtf8 } from "../../text";
import { ARCHIVED_JSON } from "../exportSchema";
import { writeJson } from "./json";
import { writeMarkdown } from "./markdown";

/** Gives `write` a zip of the export, its Markdown and its photos, one photo in memory at a time. */
export async function writeArchive(records, options, write) {
  const { now, readPhoto, report } = options;
  const zip = new ZipWriter(new WritableStream({ write }), {
    useWebWorkers: false,
    lastModDate: now,
    level: 1,
  });
  const add = (name, bytes, packing) => zip.add(name, new Uint8ArrayReader(bytes), packing);

  // A member of unknown length would get the fields for over 4 GB, which older tools cannot read.
  await zip.add(ARCHIVED_JSON, jsonStream(records, options), { zip64: false });
  await writeMarkdown(records, options, (name, text) => add(name, asUtf8(text)));

  const photos = records.photos.filter(({ missing }) => !missing);
  for (const [index, photo] of photos.entries()) {
    await report("Packing your photos", index / photos.length);
    await add(photo.localUri, await readPhoto(photo), { level: 0 });
  }
  await zip.close();
}

function jsonStream(records, options) {
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  writeJson(records, options, (text) => writer.write(asUtf8(text)))
    .then(() => writer.close())
    .catch((error) => writer.abort(error));
  return readable;
}
