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
const anyName = z.string().overwrite(tidyName);

/** For a name that a person gives to that place. Only a fix may go without. */
export const placeNameSchema = ({ name, manual }) =>
  manual || tidyName(name) ? givenName : anyName;
