import { z } from "zod";
import { idSchema, nameSchema } from "../fields";
import { tidyName } from "../text";

/** A fix may have no name. A typed place is `manual`, and its coordinates are 0. */
export const locationSchema = z.object({
  id: idSchema,
  name: z.string().overwrite(tidyName),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  manual: z.boolean().default(false),
});

const givenName = nameSchema(80, "Give the place a name.");
const optionalName = z.preprocess((name) => tidyName(name) || undefined, givenName.default(""));

/** A place as a person names it. Only a fix may go without. */
export const namingSchema = z.discriminatedUnion("manual", [
  z.looseObject({ manual: z.literal(true), name: givenName }),
  z.looseObject({ manual: z.literal(false), name: optionalName }),
]);
