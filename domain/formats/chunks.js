// A file here is `{ size, read(start, length) }`, and is read a piece at a time.
import { Refusal } from "../refusal";
import { UNREADABLE } from "./limits";

const CHUNK = 262_144;

/** Gives `take(bytes, isLast)` a span of the file, in order. */
export async function eachChunk(file, { start, length, step = CHUNK }, report, take) {
  if (start + length > file.size) throw new Refusal(UNREADABLE.damaged);
  for (let done = 0; done < length; done += step) {
    await report("Reading the file", done / length);
    take(await file.read(start + done, Math.min(step, length - done)), done + step >= length);
  }
}

/** The text of the chunks that `feed(take)` gives. Any that is not UTF-8 is refused, not garbled. */
export async function textFrom(feed) {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  const parts = [];
  function decode(bytes, stream) {
    try {
      parts.push(decoder.decode(bytes, { stream }));
    } catch {
      throw new Refusal(stream ? UNREADABLE.notText : UNREADABLE.damaged);
    }
  }
  await feed((bytes) => decode(bytes, true));
  decode(new Uint8Array(0), false);
  return parts.join("");
}
