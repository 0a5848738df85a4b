import { Inflate, ZipPassThrough } from "fflate";
import { unwatched } from "../progress";
import { Refusal } from "../refusal";
import { eachChunk, textFrom } from "./chunks";
import { MOST_BYTES, UNREADABLE } from "./limits";
import { readDirectory, startOf } from "./zipDirectory";

const STORED = 0;
const DEFLATED = 8;
// Deflated bytes can grow a thousandfold, so they are taken in small bites.
const DEFLATED_CHUNK = 32_768;

/** A zip's members as `{ name, size, text(), bytes() }`. Each is read only when it is asked for. */
export async function openZip(file, report) {
  return (await readDirectory(file)).map((member) => ({
    name: member.name,
    size: member.size,
    text: (reportTo = report) => textFrom((take) => unpack(file, member, reportTo, take)),
    async bytes() {
      requireReadable(member);
      const bytes = new Uint8Array(member.size);
      await unpack(file, member, unwatched, (chunk, at) => bytes.set(chunk, at));
      return bytes;
    },
  }));
}

export const fileNameOf = ({ name }) => name.split("/").at(-1);

/** In any folder, since a zip that was unpacked and zipped again lies inside one. */
export const memberNamed = (members, name) =>
  members?.find((member) => fileNameOf(member) === name);

function requireReadable({ size, isEncrypted, method }) {
  if (size > MOST_BYTES) throw new Refusal(UNREADABLE.tooLarge);
  if (isEncrypted || ![STORED, DEFLATED].includes(method)) throw new Refusal(UNREADABLE.zipLocked);
}

async function unpack(file, member, report, take) {
  requireReadable(member);
  const checksum = createChecksum();
  let size = 0;
  function accept(chunk) {
    if (size + chunk.length > member.size) throw new Refusal(UNREADABLE.damaged);
    // The sum is the slow part, and a restore reads each photo twice.
    if (!member.isSound) checksum.add(chunk);
    take(chunk, size);
    size += chunk.length;
  }

  const span = { start: await startOf(file, member), length: member.packedSize };
  if (member.method === STORED) await eachChunk(file, span, report, accept);
  else await eachChunk(file, { ...span, step: DEFLATED_CHUNK }, report, inflatingTo(accept));

  member.isSound ||= size === member.size && checksum.end() === member.crc;
  if (!member.isSound) throw new Refusal(UNREADABLE.damaged);
}

function inflatingTo(take) {
  const inflate = new Inflate(take);
  return (chunk, isLast) => {
    try {
      inflate.push(chunk, isLast);
    } catch {
      throw new Refusal(UNREADABLE.damaged);
    }
  };
}

/** fflate offers its CRC-32 as that of a member being written. */
function createChecksum() {
  const member = Object.assign(new ZipPassThrough(""), { ondata() {} });
  return {
    add: (chunk) => member.push(chunk),
    end() {
      member.push(new Uint8Array(0), true);
      return member.crc >>> 0;
    },
  };
}
