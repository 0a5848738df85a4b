import { foldCase, lengthOf } from "../../text";

const CODE_POINTS = 0x110000n;
const LARGE_PRIME = (1n << 127n) - 1n;

/** An id that a name always gives, so that a record is known again even if it is renamed here. */
export const idFromName = (name) =>
  [...foldCase(name)]
    .reduce((sum, letter) => (sum * CODE_POINTS + BigInt(letter.codePointAt(0))) % LARGE_PRIME, 1n)
    .toString(36);

/** Gives `fit(name)`, which cuts names to `longest` and numbers any that would then look alike. */
export function createNameFitter(longest, findings) {
  const uses = new Map();
  const startOf = (name, length) => [...name].slice(0, length).join("").trimEnd();

  return function fit(name) {
    if (lengthOf(name) <= longest) return name;
    const stem = foldCase(startOf(name, longest - "… 999999".length));
    uses.set(stem, (uses.get(stem) ?? 0) + 1);
    const ending = uses.get(stem) === 1 ? "…" : `… ${uses.get(stem)}`;
    const fitted = startOf(name, longest - ending.length) + ending;
    findings.remark("longName", fitted);
    return fitted;
  };
}
