/** One decimal, rounded half up from the exact sum: 87 over 20 days is 4.4. Null with no days. */
export const averageOf = (sum, count) =>
  count === 0 ? null : Math.floor((20 * sum + count) / (2 * count)) / 10;

/** A whole percentage, rounded half up: 1 of 8 is 13. Null when there is nothing to count. */
export const percentOf = (part, whole) =>
  whole === 0 ? null : Math.floor((200 * part + whole) / (2 * whole));

const NO_FIGURE = "–";

export const averageText = (average) => (average === null ? NO_FIGURE : average.toFixed(1));

export const percentText = (percent) => (percent === null ? NO_FIGURE : `${percent}%`);
