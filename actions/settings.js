import { accept } from "../domain/refusal";
import { settingsSchema } from "../domain/settings/schema";

export async function changeSettings({ settings }, changes) {
  await settings.update(accept(settingsSchema.partial(), changes));
}
