/** The sum of a list's or a map's values. */
export function totalOf(values) {
  let total = 0;
  values.forEach((value) => (total += value));
  return total;
}

/** For `sort`: texts or numbers in rising order, the same in every language. */
export const ascending = (a, b) => Number(a > b) - Number(a < b);

/** The list without the item if it has it, and otherwise with the item at its end. */
export const toggled = (list, item) =>
  list.includes(item) ? list.filter((one) => one !== item) : [...list, item];

/** Adds the item to the list that the map holds under that key, which it begins if need be. */
export function addUnder(map, key, item) {
  if (!map.has(key)) map.set(key, []);
  map.get(key).push(item);
}
