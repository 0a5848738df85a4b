import { Refusal } from "./refusal";

export const PIN_LENGTH = 4;
export const MOST_TRIES = 5;
export const BLOCK_MS = 30_000;
export const PICKER_GRACE_SEC = 300;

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
