// The kinds of field that several records share.
import { z } from "zod";
import { isDate } from "./days";
import { lengthOf, tidyName } from "./text";

/** Dayhue makes UUIDs. An id also names a photo's file, so it can never hold a path. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/, "That is not a valid id.");

export const dateSchema = z.string("Choose a date.").refine(isDate, "That is not a valid date.");

export const timeSchema = z
  .string("Choose a time.")
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, "That is not a valid time.");

export const instantSchema = z.iso.datetime({ offset: true, local: true });

export const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i, "Choose a colour.");

export const nameSchema = (longest, whenEmpty) =>
  z
    .string(whenEmpty)
    .overwrite(tidyName)
    .min(1, whenEmpty)
    .refine((name) => lengthOf(name) <= longest, `Keep it to ${longest} characters or fewer.`);

export const wholeNumberSchema = (least, most, message) =>
  z.int(message).min(least, message).max(most, message);
