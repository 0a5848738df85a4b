import { ensureOwnInstall, ownInstallOf } from "../backup/installs";
import { askToTryNow } from "../backup/keepTrying";
import { leaveRemovalTicket } from "../backup/removalTickets";
import { SECRET_NAMES } from "../constants/secretNames";
import { recoveryCodeOf } from "../domain/backup/recoveryCode";
import { Refusal } from "../domain/refusal";
import {
  forgetAllCopies,
  queuePhotos,
  requeueFailedPhotos,
  unqueuePhotos,
} from "../storage/photoCopies";

const LEFT_BEHIND = "These copies were made on another phone. Only its recovery code opens them.";

export async function turnBackupOn(journal) {
  await ensureOwnInstall(journal);
  await journal.settings.update({ photoBackup: true });
  await journal.database.write(async (tx) => {
    await queuePhotos(tx);
    askToTryNow(tx);
  });
}

/** The copies that are made stay where they are. */
export async function turnBackupOff({ database, settings }) {
  await settings.update({ photoBackup: false });
  await database.write(unqueuePhotos);
}

/**
 * For when backup is off. The key leaves with the ticket, so that a later backup is a new one,
 * which a removal that is still waiting cannot touch.
 */
export async function removeAllCopies(journal) {
  const { database, ports } = journal;
  const { installId } = await requireOwnInstall(journal);
  await database.write(forgetAllCopies);
  await leaveRemovalTicket(ports, installId);
  await ports.secrets.remove(SECRET_NAMES.ownBackup);
  await database.write(askToTryNow);
}

export const tryBackupNow = ({ database }) =>
  database.write(async (tx) => {
    await requeueFailedPhotos(tx);
    askToTryNow(tx);
  });

export async function readRecoveryCode(journal) {
  const { photoBackup } = journal.settings.getState();
  return recoveryCodeOf(await (photoBackup ? ensureOwnInstall : requireOwnInstall)(journal));
}

export const noteRecoveryCodeSeen = ({ settings }) => settings.update({ recoveryCodeSeen: true });

async function requireOwnInstall(journal) {
  const install = await ownInstallOf(journal);
  if (install === null) throw new Refusal(LEFT_BEHIND);
  return install;
}
