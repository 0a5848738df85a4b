import { z } from "zod";
import { dateSchema, idSchema, instantSchema } from "../fields";
import { photoPathOf } from "./paths";

export const photoSchema = z
  .object({
    id: idSchema,
    entryDate: dateSchema,
    remoteKey: z.string().nullable().default(null),
    width: z.int().nonnegative(),
    height: z.int().nonnegative(),
    takenAt: instantSchema.nullable().default(null),
    backupState: z.enum(["none", "pending", "uploaded", "failed"]).default("none"),
    createdAt: instantSchema,
    /** SHA-256 of the bytes that the photo came from, by which a restore knows it again. */
    contentHash: z.string().nullable().default(null),
    /** The record is here but its file is not, as after restoring an export with no photos. */
    missing: z.boolean().default(false),
  })
  // The path comes from the id alone, so no file can name a place outside the photo folder.
  .transform((photo) => ({ ...photo, localUri: photoPathOf(photo.id) }));
