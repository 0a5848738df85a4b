import { toUint8Array } from "js-base64";
import { Refusal } from "../../refusal";
import { textFrom } from "../chunks";
import { UNREADABLE } from "../limits";

const CHUNK = 131_072;

export function textOfBase64(text, report) {
  return textFrom(async (take) => {
    // Base64 comes in fours, and line ends fall anywhere among them.
    let rest = "";
    for (let start = 0; start < text.length; start += CHUNK) {
      await report("Opening the backup", start / text.length);
      const letters = rest + text.slice(start, start + CHUNK).replace(/\s/g, "");
      const whole = letters.length - (letters.length % 4);
      take(bytesOfBase64(letters.slice(0, whole)));
      rest = letters.slice(whole);
    }
    take(bytesOfBase64(rest));
  });
}

function bytesOfBase64(letters) {
  try {
    return toUint8Array(letters);
  } catch {
    throw new Refusal(UNREADABLE.damaged);
  }
}
