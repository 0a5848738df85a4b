import { z } from "zod";
import { readSecret, writeSecret } from "../backup/installs";
import { askToTryNow } from "../backup/keepTrying";
import { SECRET_NAMES } from "../constants/secretNames";
import { installOfCode } from "../domain/backup/recoveryCode";
import { PROBLEM_WORDS } from "../domain/backup/words";
import { isDate } from "../domain/days";
import { Refusal } from "../domain/refusal";
import { expectCopies, forgetRecovery, recoveryTallyQuery } from "../storage/photoRecovery";

const WRONG_CODE = "No photos were found for that code. Check it against the one you kept.";
const NOT_ALL_SAFE = "The old backup holds photos that are not safe here yet, so it was kept.";

/** Notes every copy that the code opens. The recovery's follower then fetches them. */
export async function startRecovery({ database, ports, settings }, code) {
  const install = installOfCode(code);
  const copies = await listCopies(ports, install);
  if (copies.length === 0) throw new Refusal(WRONG_CODE);
  await writeSecret(ports, SECRET_NAMES.oldBackup, install);
  await settings.update({ recoveringFrom: install.installId });
  await database.write(async (tx) => {
    await forgetRecovery(tx);
    await expectCopies(tx, copies);
    askToTryNow(tx);
  });
}

/** The photos that have come back stay, and so does the old backup. */
export async function endRecovery({ database, ports }) {
  await database.write(forgetRecovery);
  await ports.secrets.remove(SECRET_NAMES.oldBackup);
}

/** Looks again first, since the old phone may have backed up more. Those are fetched instead. */
export async function removeOldCopies(journal) {
  const { database, ports, settings } = journal;
  const install = await readSecret(ports, SECRET_NAMES.oldBackup);
  if (install === null || install.installId === settings.getState().installId) {
    throw new Refusal("Enter the old phone’s recovery code to remove its copies.");
  }
  const copies = await listCopies(ports, install);
  const { waiting, unsent } = await database.write(async (tx) => {
    await expectCopies(tx, copies);
    askToTryNow(tx);
    return recoveryTallyQuery.read(tx);
  });
  if (waiting + unsent > 0) throw new Refusal(NOT_ALL_SAFE);
  await ports.photoStore.deleteByPrefix(install).catch(explain);
  await endRecovery(journal);
}

async function listCopies({ clock, photoStore }, install) {
  const copies = [];
  let after = null;
  do {
    const page = await photoStore.list({ ...install, after }).catch(explain);
    for (const { id, entryDate } of page.photos) {
      // An id names a file, and a photo that was sent with no day still needs one.
      const copyId = z.guid().parse(id);
      copies.push({ copyId, entryDate: isDate(entryDate) ? entryDate : clock.today() });
    }
    after = page.next;
  } while (after);
  return copies;
}

function explain({ reason }) {
  throw new Refusal(reason === "denied" ? WRONG_CODE : `${PROBLEM_WORDS[reason]} Try again soon.`);
}
