// How a file's record finds the one on the phone that is the same thing. Each takes the phone's
// list and the file's, and gives `twinOf(record)`.
import { foldCase } from "../../text";
import { dateOf, foldedNameOf, habitDayOf, idOf } from "../keys";

const indexBy = (records, keyOf) => new Map(records.map((record) => [keyOf(record), record]));

const by = (keyOf) => (mine) => {
  const index = indexBy(mine, keyOf);
  return (record) => index.get(keyOf(record));
};

const byIdOr = (keyOf) => (mine) => {
  const [withId, withKey] = [by(idOf)(mine), by(keyOf)(mine)];
  return (record) => withId(record) ?? withKey(record);
};

/** Two of these may look alike, as two visits to the dentist in a day do, so each pairs once. */
const onceByIdOr = (keyOf) => (mine, theirs) => {
  const [withId, namesakeInFile] = [by(idOf)(mine), by(idOf)(theirs)];
  const unpaired = new Map();
  for (const record of mine.filter((one) => !namesakeInFile(one))) {
    if (!unpaired.has(keyOf(record))) unpaired.set(keyOf(record), []);
    unpaired.get(keyOf(record)).push(record);
  }
  return (record) => withId(record) ?? unpaired.get(keyOf(record))?.shift();
};

export const TWIN_FINDERS = {
  tags: byIdOr(foldedNameOf),
  locations: byIdOr(({ name, lat, lng }) => `${lat} ${lng} ${foldCase(name)}`),
  habits: onceByIdOr(foldedNameOf),
  events: onceByIdOr(({ title, startDate }) => `${startDate} ${foldCase(title)}`),
  // An entry or a check-in never moves, so its day settles which it is.
  entries: by(dateOf),
  checkIns: by(habitDayOf),
  photos: onceByIdOr(({ id, entryDate, contentHash }) => `${entryDate} ${contentHash ?? id}`),
};
