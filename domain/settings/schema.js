import { z } from "zod";
import { timeSchema } from "../fields";

/** The PIN's hash is no setting: it lives in the phone's secure storage alone. */
export const settingsSchema = z.object({
  theme: z.enum(["light", "dark", "system"]),
  weekStart: z.int().min(0).max(6),
  reminderTime: timeSchema.nullable(),
  lockEnabled: z.boolean(),
  lockGraceSec: z.int().nonnegative(),
  photoBackup: z.boolean(),
  onboarded: z.boolean(),
  installId: z.uuid(),
});
