import { z } from "zod";
import { dateSchema, idSchema, nameSchema, timeSchema } from "../fields";

export const EVENT_CATEGORIES = [
  "appointment",
  "birthday",
  "anniversary",
  "trip",
  "milestone",
  "other",
];
export const RECURRENCES = ["none", "daily", "weekly", "monthly", "yearly"];

export const eventSchema = z.object({
  id: idSchema,
  title: nameSchema(80, "Give the event a title."),
  category: z.enum(EVENT_CATEGORIES),
  startDate: dateSchema,
  endDate: dateSchema.nullable().default(null),
  allDay: z.boolean().default(true),
  time: timeSchema.nullable().default(null),
  recurrence: z.enum(RECURRENCES).default("none"),
  recurrenceEnd: dateSchema.nullable().default(null),
  note: z.string().default(""),
});
