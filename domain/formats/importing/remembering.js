/** `compute`, run once for each text: a long file names the same few moods and tags on every row. */
export function remembering(compute) {
  const answers = new Map();
  return (text) => {
    if (!answers.has(text)) answers.set(text, compute(text));
    return answers.get(text);
  };
}
