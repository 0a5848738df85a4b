import { Zip, ZipDeflate, ZipPassThrough, strToU8 } from "fflate";
import { ARCHIVED_JSON } from "../exportSchema";
import { writeJson } from "./json";
import { writeMarkdown } from "./markdown";

// A zip can hold 4 GB and 65,534 files, and many places that a file is shared to take half that.
const LARGEST_PART = { bytes: 1_900_000_000, photos: 60_000 };

/**
 * Writes the export, its Markdown and its photos as a zip, with one photo in memory at a time.
 * Photos that do not fit go into further parts. Each holds the export too, so any part can be
 * restored, in any order. `writePart(fill)` opens a file and calls `fill(write)`.
 */
export async function writeArchive(records, options, writePart) {
  const { readPhoto, report, largest = LARGEST_PART } = options;
  const photos = records.photos.filter(({ missing }) => !missing);
  let next = 0;

  async function fill(write) {
    const zip = createZip(write);
    await zip.addText(ARCHIVED_JSON, (add) => writeJson(records, options, add));
    await writeMarkdown(records, options, (name, text) => zip.addText(name, (add) => add(text)));

    const end = Math.min(photos.length, next + largest.photos);
    for (let bytes = 0; next < end && bytes < largest.bytes; next++) {
      await report("Packing your photos", next / photos.length);
      const picture = await readPhoto(photos[next]);
      await zip.addPacked(photos[next].localUri, picture);
      bytes += picture.length;
    }
    await zip.end();
  }

  do await writePart(fill);
  while (next < photos.length);
}

/** Each step waits until its bytes are written, so that they cannot pile up. */
function createZip(write) {
  const ready = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    ready.push(chunk);
  });

  async function flush() {
    for (const chunk of ready.splice(0)) await write(chunk);
  }
  function pusherTo(member) {
    zip.add(member);
    return (bytes, isLast) => {
      member.push(bytes, isLast);
      return flush();
    };
  }

  return {
    async addText(name, fill) {
      const push = pusherTo(new ZipDeflate(name, { level: 1 }));
      await fill((text) => push(strToU8(text), false));
      await push(new Uint8Array(0), true);
    },
    addPacked: (name, bytes) => pusherTo(new ZipPassThrough(name))(bytes, true),
    end() {
      zip.end();
      return flush();
    },
  };
}
