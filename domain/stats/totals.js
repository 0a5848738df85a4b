/** The sum of a list's or a map's values. */
export function totalOf(values) {
  let total = 0;
  values.forEach((value) => (total += value));
  return total;
}
