import { Refusal } from "../../refusal";
import { EXPORT_FORMAT, EXPORT_VERSION } from "../exportSchema";
import { MOST_ROWS, UNREADABLE } from "../limits";
import { entriesOf } from "./entries";
import { createFindings } from "./findings";
import { habitsOf } from "./habits";

/**
 * Makes a reader's `read` of `gather(content, context)`, which finds another app's `moments`, and
 * maybe `listedTags`, `routines`, `photos` and `photoFileOf`. The context gains `findings`.
 */
export const importing = (gather) => async (content, options) => {
  const findings = createFindings();
  const context = { ...options, findings };
  const found = await gather(content, context);
  if (found.moments.length > MOST_ROWS) throw new Refusal(UNREADABLE.tooManyRows);

  const { entries, tags, scale } = await entriesOf(found, context);
  const { habits, checkIns, habitChanges } = await habitsOf(found, context);
  const { leftOut } = findings;
  if (entries.length + habits.length === 0 && leftOut.length > 0) {
    throw new Refusal(`Nothing in this file can be read. ${leftOut[0].what}: ${leftOut[0].why}`);
  }
  const lists = { entries, tags, habits, checkIns, photos: found.photos };
  return {
    exported: { format: EXPORT_FORMAT, version: EXPORT_VERSION, ...lists },
    imported: { scale, habitChanges, remarks: findings.remarks() },
    unknownMoods: scale.moods.filter(({ isKnown }) => !isKnown).map(({ name }) => name),
    leftOut,
    photoFileOf: found.photoFileOf,
  };
};
