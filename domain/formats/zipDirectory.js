// Where each member of a zip lies. fflate reads this list only from a zip that is whole in memory,
// and without it has to guess where a member ends, which the bytes of a photo can fool.
import { strFromU8 } from "fflate";
import { Refusal } from "../refusal";
import { MOST_BYTES, UNREADABLE } from "./limits";

const END = { mark: 0x06054b50, length: 22 };
const LISTING = { mark: 0x02014b50, length: 46 };
const HEADER = { mark: 0x04034b50, length: 30 };
// The largest numbers that a zip's fields hold. In a field they mean "more than fits here".
const FULL_16 = 0xffff;
const FULL_32 = 0xffffffff;

export const isZip = async (file) => holds(await file.read(0, HEADER.length), 0, HEADER);

/** Each member as `{ name, isEncrypted, method, crc, packedSize, size, offset }`. */
export async function readDirectory(file) {
  const { count, length, offset } = await readEnd(file);
  const bytes = await file.read(offset, length);
  const members = [];
  for (let at = 0; members.length < count;) {
    const { u16, u32 } = fieldsAt(bytes, at, LISTING);
    const nameEnd = at + LISTING.length + u16(28);
    members.push({
      name: strFromU8(bytes.subarray(at + LISTING.length, nameEnd)).replaceAll("\\", "/"),
      isEncrypted: Boolean(u16(8) & 1),
      method: u16(10),
      crc: u32(16),
      packedSize: u32(20),
      size: u32(24),
      offset: u32(42),
    });
    at = nameEnd + u16(30) + u16(32);
  }
  const unpacked = members.reduce((sum, { size }) => sum + size, 0);
  if (unpacked >= FULL_32) throw new Refusal(UNREADABLE.zipTooLarge);
  return members;
}

/** Where the member's packed bytes begin, past its own header. */
export async function startOf(file, { offset }) {
  if (offset >= file.size) throw new Refusal(UNREADABLE.damaged);
  const { u16 } = fieldsAt(await file.read(offset, HEADER.length), 0, HEADER);
  return offset + HEADER.length + u16(26) + u16(28);
}

async function readEnd(file) {
  if (file.size > FULL_32) throw new Refusal(UNREADABLE.zipTooLarge);
  // Only a comment can follow the end record.
  const tailLength = Math.min(file.size, END.length + FULL_16);
  const tail = await file.read(file.size - tailLength, tailLength);
  let at = tail.length - END.length;
  while (at > 0 && !holds(tail, at, END)) at--;

  const { u16, u32 } = fieldsAt(tail, at, END);
  const [count, length, offset] = [u16(10), u32(12), u32(16)];
  if (count === FULL_16 || offset === FULL_32) throw new Refusal(UNREADABLE.zipTooLarge);
  if (length > MOST_BYTES || offset + length > file.size) throw new Refusal(UNREADABLE.damaged);
  return { count, length, offset };
}

const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

const holds = (bytes, at, { mark, length }) =>
  at + length <= bytes.length && viewOf(bytes).getUint32(at, true) === mark;

function fieldsAt(bytes, at, record) {
  if (!holds(bytes, at, record)) throw new Refusal(UNREADABLE.damaged);
  const view = viewOf(bytes);
  return {
    u16: (field) => view.getUint16(at + field, true),
    u32: (field) => view.getUint32(at + field, true),
  };
}
