import { blocksOfNote } from "../notes/blocks";
import { DEEPEST_NESTING } from "../notes/limits";
import { faultIn, recordLabel } from "./faults";
import { dateOf, foldedNameOf, habitDayOf, idOf } from "./keys";

/** Refuses records that are each well formed, but repeat or contradict one another. */
export function requireConsistent(records) {
  function refuseAny(list, isWrong, fault) {
    const index = records[list].findIndex(isWrong);
    if (index >= 0) throw faultIn(recordLabel(list, index, records[list][index]), fault);
  }
  const [tags, places, habits] = [records.tags, records.locations, records.habits].map(
    (list) => new Set(list.map(({ id }) => id)),
  );
  const hasLostTag = ({ tagIds }) => tagIds.some((id) => !tags.has(id));
  const hasLostPlace = ({ locationId }) => locationId !== null && !places.has(locationId);
  const hasLostHabit = ({ habitId }) => !habits.has(habitId);

  refuseAny("entries", repeats(dateOf), "has the same date as an earlier entry");
  refuseAny("checkIns", repeats(habitDayOf), "has the same habit and date as an earlier one");
  refuseAny("tags", repeats(foldedNameOf), "has the same name as an earlier tag");
  for (const list of ["entries", "tags", "locations", "habits", "events", "photos"]) {
    refuseAny(list, repeats(idOf), "has the same id as an earlier one");
  }
  refuseAny("entries", hasLostTag, "names a tag that is not in the file");
  refuseAny("entries", hasLostPlace, "names a place that is not in the file");
  refuseAny("checkIns", hasLostHabit, "names a habit that is not in the file");
  refuseAny("entries", hasTangledNote, "has a note whose formatting is damaged");
  refuseAny("habits", hasBackwardPause, "has a pause that ends before it starts");
  refuseAny("habits", hasShuffledPlans, "does not list its earlier plans oldest first");
}

function repeats(keyOf) {
  const seen = new Set();
  return (record, index) => seen.add(keyOf(record)).size <= index;
}

function hasTangledNote({ noteHtml }) {
  try {
    if (noteHtml.length > DEEPEST_NESTING * "<b>".length) blocksOfNote(noteHtml);
    return false;
  } catch {
    return true;
  }
}

const hasBackwardPause = ({ pauses }) => pauses.some(({ from, to }) => to !== null && to < from);

const hasShuffledPlans = ({ earlierPlans }) =>
  earlierPlans.some(({ until }, index) => index > 0 && until < earlierPlans[index - 1].until);
