/** An error whose message is written for the person, and says what to change. */
export class Refusal extends Error {
  name = "Refusal";
}

/** The value as the zod schema reads it, or a refusal with the first thing wrong. */
export function accept(schema, value) {
  const result = schema.safeParse(value);
  if (!result.success) throw new Refusal(result.error.issues[0].message);
  return result.data;
}

/** The same message, to show beside a field as it is typed. Undefined if the value will do. */
export const problemWith = (schema, value) => schema.safeParse(value).error?.issues[0].message;

/** What to tell the person. Any other error's message is for developers. */
export const messageOf = (error, otherwise) =>
  error instanceof Refusal ? error.message : otherwise;
