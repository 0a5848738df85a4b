// Deleting everything has two halves. The first only notes the decision. The second runs before
// the journal next opens, when nothing can be writing, and again at every start until it is through.
import { leaveRemovalTicket } from "../backup/removalTickets";
import { CACHE_FOLDERS } from "../constants/cacheFolders";
import { SECRET_NAMES } from "../constants/secretNames";
import { PHOTO_FOLDER } from "../domain/photos/paths";
import { Refusal } from "../domain/refusal";

const OWN_KEYS = "dayhue.";
const ERASING = `${OWN_KEYS}erasing`;
const UNFINISHED = "Your data is not all deleted yet. Try again to finish.";

/** Once this resolves, the journal will never open again. The caller closes it and opens anew. */
export const eraseEverything = ({ ports, settings }) =>
  ports.keyValue.setItem(ERASING, settings.getState().installId);

export async function finishErasing(ports) {
  const installId = await ports.keyValue.getItem(ERASING);
  if (installId === null) return;
  try {
    await wipe(ports, installId);
  } catch (cause) {
    throw new Refusal(UNFINISHED, { cause });
  }
}

/** Every step can be done twice, and the note goes last. */
async function wipe(ports, installId) {
  const { files, imageCache, keyValue, notifier, secrets, sqlite } = ports;
  await leaveRemovalTicket(ports, installId);
  await sqlite.remove();
  await files.remove(files.documentUri(PHOTO_FOLDER));
  for (const folder of Object.values(CACHE_FOLDERS)) await files.remove(files.cacheUri(folder));
  await imageCache.clear();
  await notifier.cancelAll();
  for (const name of Object.values(SECRET_NAMES)) await secrets.remove(name);
  for (const key of await keyValue.getAllKeys()) {
    if (key.startsWith(OWN_KEYS) && key !== ERASING) await keyValue.removeItem(key);
  }
  await keyValue.removeItem(ERASING);
}
