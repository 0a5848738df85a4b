import { Refusal } from "../refusal";
import { uuidOfHex } from "./ids";

const ID_DIGITS = 32;
const CODE_DIGITS = 96;

/** The install's id and then its key, in twelve groups of eight. */
export const recoveryCodeOf = ({ installId, key }) =>
  `${installId.replaceAll("-", "")}${key}`.match(/.{8}/g).join(" ");

/** Forgives what copying by hand does: capitals, spaces, dashes, and O, I or L for a digit. */
export function installOfCode(code) {
  const digits = code
    .toLowerCase()
    .replace(/[\s-]/g, "")
    .replaceAll("o", "0")
    .replace(/[il]/g, "1");
  if (digits === "") throw new Refusal("Paste or type your recovery code.");
  if (/[^0-9a-f]/.test(digits)) {
    throw new Refusal("A recovery code holds only digits and the letters a to f.");
  }
  if (digits.length !== CODE_DIGITS) {
    throw new Refusal(`A recovery code has ${CODE_DIGITS} characters. This has ${digits.length}.`);
  }
  return { installId: uuidOfHex(digits), key: digits.slice(ID_DIGITS) };
}
