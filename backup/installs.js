// An install is `{ installId, key }`: the name of one phone's backup, and what opens it.
import { SECRET_NAMES } from "../constants/secretNames";
import { forgetAllCopies } from "../storage/photoCopies";
import { createQueue } from "../storage/queue";

const enqueue = createQueue();

export const readSecret = async ({ secrets }, name) => JSON.parse(await secrets.get(name));

/** Two phones that shared a key would share a backup, and wiping one would empty the other's. */
export const writeSecret = ({ secrets }, name, value) =>
  secrets.set(name, JSON.stringify(value), { staysOnPhone: true });

/** Null if there is none. A keychain can outlive the app, and its key is then another install's. */
export async function readOwnInstall(ports, installId) {
  const install = await readSecret(ports, SECRET_NAMES.ownBackup);
  return install && install.installId === installId ? install : null;
}

export const ownInstallOf = ({ ports, settings }) =>
  readOwnInstall(ports, settings.getState().installId);

/**
 * This phone's install, made if there is none. A new key comes with a new id, since the settings
 * may have moved here from a phone that uses the old id with a key of its own.
 */
export const ensureOwnInstall = (journal) =>
  enqueue(async () => (await ownInstallOf(journal)) ?? createInstall(journal));

async function createInstall({ database, ports, settings }) {
  const install = { installId: ports.crypto.newId(), key: ports.crypto.randomHex(32) };
  await database.write(forgetAllCopies);
  await settings.update({ installId: install.installId, recoveryCodeSeen: false });
  await writeSecret(ports, SECRET_NAMES.ownBackup, install);
  return install;
}
