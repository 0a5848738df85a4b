import { z } from "zod";
import { entrySchema } from "../entries/schema";
import { eventSchema } from "../events/schema";
import { checkInSchema, habitSchema } from "../habits/schema";
import { photoSchema } from "../photos/schema";
import { locationSchema } from "../places/schema";
import { settingsSchema } from "../settings/schema";
import { tagSchema } from "../tags/schema";

export const EXPORT_FORMAT = "dayhue";
export const EXPORT_VERSION = 1;
/** The export's name inside a full archive. */
export const ARCHIVED_JSON = "dayhue.json";

/** The lists of an export, each with what one of its records is called. */
export const RECORD_NAMES = {
  entries: "Entry",
  tags: "Tag",
  locations: "Place",
  habits: "Habit",
  checkIns: "Check-in",
  events: "Event",
  photos: "Photo",
};

/** Of the settings, only those that are a matter of taste leave the phone. */
export const exportedSettingsOf = ({ theme, weekStart, reminderTime }) => ({
  theme,
  weekStart,
  reminderTime,
});

export const exportSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  entries: z.array(entrySchema),
  tags: z.array(tagSchema).default([]),
  locations: z.array(locationSchema).default([]),
  habits: z.array(habitSchema).default([]),
  checkIns: z.array(checkInSchema).default([]),
  events: z.array(eventSchema).default([]),
  photos: z.array(photoSchema).default([]),
  settings: settingsSchema
    .pick({ theme: true, weekStart: true, reminderTime: true })
    .partial()
    .default({}),
});
