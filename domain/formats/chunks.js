// A file here is `{ size, read(start, length) }`, and is read a piece at a time.
import { Refusal } from "../refusal";
import { UNREADABLE } from "./limits";

const CHUNK = 262_144;
const OPENING_LENGTH = 8192;

export const READING = "Reading the file";

export const textOfFile = (file, report) =>
  textFrom(async (take) => {
    for (let done = 0; done < file.size; done += CHUNK) {
      await report(READING, done / file.size);
      take(await file.read(done, CHUNK));
    }
  });

/**
 * The text of the chunks that `feed(take)` gives. Any that is not UTF-8 is refused, not garbled.
 * A long one whose start does not match `opening` is refused with the rest unread.
 */
export async function textFrom(feed, opening = /^/) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts = [];
  function decode(bytes, stream) {
    try {
      parts.push(decoder.decode(bytes, { stream }));
    } catch {
      throw new Refusal(stream ? UNREADABLE.notText : UNREADABLE.damaged);
    }
  }
  let start = "";
  await feed((bytes) => {
    decode(bytes, true);
    if (start.length === OPENING_LENGTH) return;
    start = (start + parts.at(-1)).slice(0, OPENING_LENGTH);
    if (start.length === OPENING_LENGTH && !opening.test(start)) {
      throw new Refusal(UNREADABLE.damaged);
    }
  });
  decode(new Uint8Array(0), false);
  return parts.join("");
}
