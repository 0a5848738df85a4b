import { ratingSchema } from "./schema";

/** What the editor's numeric field holds: `{ rating }`, null when it is empty, or `{ error }`. */
export function readTypedRating(text) {
  const figure = text.trim();
  if (figure === "") return { rating: null };
  const { data, error } = ratingSchema.safeParse(/^\d+$/.test(figure) ? Number(figure) : figure);
  return error ? { error: error.issues[0].message } : { rating: data };
}
