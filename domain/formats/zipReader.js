// This build of zip.js is plain JavaScript, since a phone has neither WebAssembly nor workers.
// Its version is pinned: later ones hold an `import()` that Hermes will not compile.
import { Reader, ZipReader } from "@zip.js/zip.js/index-native.js";
import { totalOf } from "../lists";
import { Cancelled, unwatched } from "../progress";
import { Refusal } from "../refusal";
import { READING, textFrom } from "./chunks";
import { MOST_BYTES, MOST_GROWTH, MOST_MEMBERS, UNREADABLE } from "./limits";

const STORED = 0;
const DEFLATED = 8;
const ENTRIES_PER_STEP = 250;
// No member's name is ever used as a path, so an odd one is no reason to turn a journal away.
const OPTIONS = { useWebWorkers: false, strictness: "tolerant" };

export const isZip = async (file) =>
  String.fromCharCode(...(await file.read(0, 4))) === "PK\x03\x04";

/** A zip's members as `{ name, size, text(opening), bytes() }`, each read only when asked for. */
export async function openZip(file, report) {
  const entries = await entriesOf(file, report).catch(refuse);
  const unpacked = totalOf(entries.map((entry) => entry.uncompressedSize));
  if (unpacked > file.size + MOST_GROWTH) throw new Refusal(UNREADABLE.zipTooLarge);
  return entries.map((entry) => memberOf(entry, report));
}

export const fileNameOf = ({ name }) => name.split("/").at(-1);

/** In any folder, since a zip that was unpacked and zipped again lies inside one. */
export const memberNamed = (members, name) =>
  members?.find((member) => fileNameOf(member) === name);

async function entriesOf({ size, read }, report) {
  // A copy, since zip.js takes the bytes to begin where their buffer does.
  const readUint8Array = async (start, length) => new Uint8Array(await read(start, length));
  const reader = Object.assign(new Reader(), { size, readUint8Array });
  const entries = [];
  for await (const entry of new ZipReader(reader, OPTIONS).getEntriesGenerator()) {
    if (entries.push(entry) > MOST_MEMBERS) throw new Refusal(UNREADABLE.zipTooLarge);
    if (entries.length % ENTRIES_PER_STEP === 0) await report(READING, entry.offset / size);
  }
  return entries;
}

function memberOf(entry, report) {
  const size = entry.uncompressedSize;
  // The checksum is the slow part, and a restore reads each photo twice.
  let isSound = false;

  async function unpack(reportTo, take) {
    requireReadable(entry);
    let done = 0;
    async function write(chunk) {
      await reportTo(READING, done / size);
      take(chunk, done);
      done += chunk.length;
    }
    // Closing a stream that has failed would hide why it did.
    const options = { checkSignature: !isSound, preventClose: true };
    await entry.getData(new WritableStream({ write }), options).catch(refuse);
    isSound = true;
  }

  return {
    name: entry.filename.replaceAll("\\", "/"),
    size,
    text: (opening, reportTo = report) => textFrom((take) => unpack(reportTo, take), opening),
    async bytes() {
      requireReadable(entry);
      const bytes = new Uint8Array(size);
      await unpack(unwatched, (chunk, at) => bytes.set(chunk, at));
      return bytes;
    },
  };
}

function requireReadable({ uncompressedSize, encrypted, compressionMethod }) {
  if (uncompressedSize > MOST_BYTES) throw new Refusal(UNREADABLE.tooLarge);
  if (encrypted || ![STORED, DEFLATED].includes(compressionMethod)) {
    throw new Refusal(UNREADABLE.zipLocked);
  }
}

function refuse(cause) {
  if (cause instanceof Refusal || cause instanceof Cancelled) throw cause;
  throw new Refusal(UNREADABLE.damaged, { cause });
}
