import { Refusal } from "./refusal";

export const PIN_LENGTH = 4;
export const MOST_TRIES = 5;
const BLOCK_MS = 30_000;
export const PICKER_GRACE_SEC = 300;

export const TOO_MANY_TRIES = "Too many wrong tries.";

export function requirePin(pin) {
  if (pin.length !== PIN_LENGTH || /\D/.test(pin)) {
    throw new Refusal(`A PIN has ${PIN_LENGTH} digits.`);
  }
}

/**
 * Takes two readings of `{ wall, steady }` milliseconds. The wall clock can be set back and the
 * steady one can stop during sleep, so either may end the grace, and so does time running backwards.
 */
export function isGraceOver(left, back, graceSec) {
  const absences = [back.wall - left.wall, back.steady - left.steady];
  return absences.some((absence) => absence < 0 || absence > graceSec * 1000);
}

/** A block runs on the steady clock, which no setting moves. A restart begins it again. */
export const triesState = (clock, wrongTries) => ({
  wrongTries,
  blockedUntil: wrongTries >= MOST_TRIES ? clock.elapsed() + BLOCK_MS : null,
});
