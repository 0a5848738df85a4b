import { exportedSettingsOf } from "../domain/formats/exportSchema";
import { ratedBy, withMoodRating } from "../domain/formats/importing/moods";
import { mergeJournals } from "../domain/formats/merge";
import { contentsOf, outcomeOf } from "../domain/formats/preview";
import { readJournalFile } from "../domain/formats/readJournalFile";
import { unwatched } from "../domain/progress";
import { putRecords, recordCountsQuery } from "../storage/records";
import { asOwnPhotos, checkPhotos, createPictureCopier } from "./restorePhotos";
import { readWholeJournal } from "./wholeJournal";

/**
 * Reads and checks a picked file, and writes nothing. Gives an offer: the file's `records` and
 * `contents`, and the `outcome` that restoring it would have. The picked copy is removed if it is
 * refused, and otherwise by the offer's `discard()`.
 */
export async function examineFile(journal, uri, report = unwatched) {
  const { ports } = journal;
  const { clock } = ports;
  const file = await ports.files.openReader(uri);
  const discard = () => file.close().then(() => ports.files.remove(uri));
  try {
    const reading = await readJournalFile(file, {
      report,
      today: clock.today(),
      timeZone: clock.timeZone(),
    });
    const { photos, pictures, leftOut } = await checkPhotos(ports, reading, report);
    const records = { ...reading.records, photos };
    const preview = await previewOf(journal, records, [...reading.leftOut, ...leftOut], report);
    return { source: reading.source, imported: reading.imported, pictures, discard, ...preview };
  } catch (error) {
    await discard();
    throw error;
  }
}

/** The offer of another app's file, with one of its moods given another rating, or none. */
export async function withMoodRated(journal, offer, { key, rating }, report = unwatched) {
  const scale = withMoodRating(offer.imported.scale, key, rating);
  const records = {
    ...offer.records,
    entries: await ratedBy(scale, offer.records.entries, report),
  };
  const preview = await previewOf(journal, records, offer.outcome.leftOut, report);
  return { ...offer, imported: { ...offer.imported, scale }, ...preview };
}

async function previewOf(journal, records, leftOut, report) {
  const merge = await journal.database.read((db) => mergeInto(journal, db, records, report));
  return { records, contents: contentsOf(records), outcome: outcomeOf(merge, leftOut) };
}

/** Merges an offer into the journal in one transaction, and gives the outcome. */
export async function acceptOffer(journal, offer, report = unwatched) {
  const { database, settings } = journal;
  const ownSettings = exportedSettingsOf(settings.getState());
  const counts = await database.read(recordCountsQuery.read);
  const isEmpty = Object.values(counts).every((count) => count === 0);

  // Settings lie outside the transaction. They go first, since after it the journal is no longer
  // empty, and a restore that was killed in between would never bring them.
  if (isEmpty) await settings.update(offer.records.settings);
  const outcome = await storeOffer(journal, offer, report).catch(async (error) => {
    if (isEmpty) await settings.update(ownSettings);
    throw error;
  });
  // The journal is in by now. If this fails, onboarding only shows once more.
  await settings.update({ onboarded: true }).catch(() => {});
  return outcome;
}

async function storeOffer(journal, offer, report) {
  const { records, outcome } = offer;
  const copier = createPictureCopier(journal, offer);
  try {
    return await journal.database.write(async (tx) => {
      const merge = await mergeInto(journal, tx, records, report);
      const { photos, leftOut } = await copier.copy(merge, report);
      const changes = {
        ...merge.changes,
        photos: asOwnPhotos(photos, journal.settings.getState()),
      };
      await putRecords(tx, changes, report);
      return outcomeOf({ ...merge, changes }, [...outcome.leftOut, ...leftOut]);
    });
  } catch (error) {
    await copier.takeBack();
    throw error;
  }
}

async function mergeInto(journal, db, records, report) {
  const mine = await readWholeJournal(journal, db, report);
  return mergeJournals(mine, records, { newId: journal.ports.crypto.newId, report });
}
