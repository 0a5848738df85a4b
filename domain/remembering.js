/** `compute`, run only once for each value. For slow work on a few values that keep coming back. */
export function remembering(compute) {
  const answers = new Map();
  return (value) => {
    if (!answers.has(value)) answers.set(value, compute(value));
    return answers.get(value);
  };
}
