import { z } from "zod";
import { dateSchema, idSchema, instantSchema, wholeNumberSchema } from "../fields";
import { sanitizeNote } from "../notes/sanitize";

export const ratingSchema = wholeNumberSchema(1, 10, "Use a whole number from 1 to 10.");

export const entrySchema = z.object({
  id: idSchema,
  date: dateSchema,
  rating: ratingSchema.nullable().default(null),
  noteHtml: z.string().overwrite(sanitizeNote).default(""),
  promptId: z.string().nullable().default(null),
  tagIds: z.array(idSchema).default([]),
  locationId: idSchema.nullable().default(null),
  bookmarked: z.boolean().default(false),
  status: z.enum(["draft", "complete"]),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
