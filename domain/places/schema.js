import { z } from "zod";
import { idSchema } from "../fields";
import { tidyName } from "../text";

/** A fix may have no name. A typed place is `manual`, and its coordinates are 0. */
export const locationSchema = z.object({
  id: idSchema,
  name: z.string().overwrite(tidyName),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  manual: z.boolean().default(false),
});
