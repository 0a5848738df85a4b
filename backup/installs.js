// An install is `{ installId, key }`: the name of one phone's backup, and what opens it.
import { OWN_BACKUP } from "../constants/backupSecrets";

export const readSecret = async ({ secrets }, name) => JSON.parse(await secrets.get(name));

export const writeSecret = ({ secrets }, name, value) => secrets.set(name, JSON.stringify(value));

/** Null if there is none. A keychain can outlive the app, and its key is then another install's. */
export async function readOwnInstall(ports, installId) {
  const install = await readSecret(ports, OWN_BACKUP);
  return install && install.installId === installId ? install : null;
}
