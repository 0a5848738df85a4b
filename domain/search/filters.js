import { z } from "zod";
import { ratingSchema } from "../entries/schema";
import { dateSchema, idSchema } from "../fields";
import { foldForSearch } from "../text";

export const LONGEST_SEARCH = 200;

const optional = (schema) => schema.nullable().default(null);
const numeral = (schema) => z.string().regex(/^\d+$/).transform(Number).pipe(schema);
const flag = z.stringbool().default(false);
const listOf = (schema) =>
  z
    .string()
    .transform((list) => [...new Set(list.split(","))])
    .pipe(z.array(schema))
    .default([]);

const linkSchema = z
  .object({
    text: z.string().max(LONGEST_SEARCH).default(""),
    tagId: listOf(idSchema),
    locationId: optional(idSchema),
    bookmarked: flag,
    rating: listOf(numeral(ratingSchema)),
    rated: flag,
    from: optional(dateSchema),
    to: optional(dateSchema),
    weekday: optional(numeral(z.int().max(6))),
    habitId: optional(idSchema),
    habitSide: z.enum(["done", "notDone"]).default("done"),
    written: flag,
    photos: flag,
    nextDay: flag,
  })
  .transform(({ tagId, rating, ...rest }) => withChanges(rest, { tagIds: tagId, ratings: rating }));

/**
 * The filters that a link's parameters ask for, or null if one of them makes no sense. A day must
 * pass every filter: it has all of `tagIds`, and any one of `ratings`. With `nextDay`, the tags,
 * the place and the habit are looked for on the day before.
 */
export const filtersOf = (params) => linkSchema.safeParse(params).data ?? null;

/** "The day after" goes when the last thing that it could follow does. */
export function withChanges(filters, changes) {
  const changed = { ...filters, ...changes };
  const hasSubject = Boolean(changed.tagIds.length > 0 || changed.locationId || changed.habitId);
  return { ...changed, nextDay: changed.nextDay && hasSubject };
}

/** What a note must hold, in any order: "Café  Porto" asks for "cafe" and for "porto". */
export const wordsOf = (text) => [...new Set(foldForSearch(text).split(" ").filter(Boolean))];

export function asksNothing({ text, tagIds, ratings, habitSide: _, ...others }) {
  const listed = [...wordsOf(text), ...tagIds, ...ratings];
  return listed.length === 0 && Object.values(others).every((one) => one === null || one === false);
}
