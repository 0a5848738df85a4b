import { z } from "zod";
import { colorSchema, idSchema, nameSchema } from "../fields";

export const LONGEST_TAG_NAME = 30;

export const tagSchema = z.object({
  id: idSchema,
  name: nameSchema(LONGEST_TAG_NAME, "Give the tag a name."),
  color: colorSchema,
});
