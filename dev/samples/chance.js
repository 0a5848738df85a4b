import { alea } from "seedrandom";

export function createChance(seed) {
  const random = alea(String(seed));
  const between = (least, most) => least + Math.floor(random() * (most - least + 1));
  const hex = (digits) =>
    between(0, 16 ** digits - 1)
      .toString(16)
      .padStart(digits, "0");
  return {
    between,
    happens: (likelihood) => random() < likelihood,
    oneOf: (list) => list[between(0, list.length - 1)],
    /** From a bell curve around 0, with a spread of 1. */
    bell: () => Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random()),
    id: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`,
  };
}
