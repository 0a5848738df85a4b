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

/**
 * Two of these may look alike, as two visits to the dentist in a day do, so each pairs once. All
 * that can pair by id do so first, then by each key in turn.
 */
const onceByIdOr =
  (...keysOf) =>
  (mine, theirs) => {
    const [twins, unpaired] = [new Map(), new Set(mine)];
    for (const keyOf of [idOf, ...keysOf]) {
      const alike = new Map(mine.map((record) => [keyOf(record), []]));
      for (const record of unpaired) alike.get(keyOf(record)).push(record);
      for (const record of theirs.filter(({ id }) => !twins.has(id))) {
        const twin = alike.get(keyOf(record))?.shift();
        if (unpaired.delete(twin)) twins.set(record.id, twin);
      }
    }
    return ({ id }) => twins.get(id);
  };

const titleAndDayOf = ({ title, startDate }) => `${startDate} ${foldCase(title)}`;

export const TWIN_FINDERS = {
  tags: byIdOr(foldedNameOf),
  locations: byIdOr(({ name, lat, lng }) => `${lat} ${lng} ${foldCase(name)}`),
  habits: onceByIdOr((habit) => `${habit.archived} ${foldedNameOf(habit)}`, foldedNameOf),
  events: onceByIdOr((event) => `${event.time} ${titleAndDayOf(event)}`, titleAndDayOf),
  // An entry or a check-in never moves, so its day settles which it is.
  entries: by(dateOf),
  checkIns: by(habitDayOf),
  photos: onceByIdOr(({ id, entryDate, contentHash }) => `${entryDate} ${contentHash ?? id}`),
};
