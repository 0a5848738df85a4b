import { Refusal } from "../refusal";
import { DEEPEST_NESTING, UNREADABLE } from "./limits";

export function parseJson(text) {
  let value;
  try {
    value = JSON.parse(text);
  } catch (error) {
    // Hermes gives up on deep nesting with a RangeError.
    throw new Refusal(error instanceof RangeError ? UNREADABLE.tooDeep : UNREADABLE.damaged);
  }
  requireShallow(value, DEEPEST_NESTING);
  return value;
}

function requireShallow(value, levelsLeft) {
  if (typeof value !== "object" || value === null) return;
  if (levelsLeft === 0) throw new Refusal(UNREADABLE.tooDeep);
  for (const inner of Object.values(value)) requireShallow(inner, levelsLeft - 1);
}
