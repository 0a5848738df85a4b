import { blankEntry } from "../../entries/entry";
import { placeName } from "../../places/place";

/**
 * The journal a day at a time, oldest first: each day's entry with its `tags` and `place` by name,
 * its `photos`, and its `checkIns` by habit id.
 */
export function daysOf({ entries, tags, locations, photos, checkIns }) {
  const tagNames = new Map(tags.map(({ id, name }) => [id, name]));
  const placeNames = new Map(locations.map((location) => [location.id, placeName(location)]));
  const days = new Map();

  function add(entry) {
    const day = {
      ...entry,
      tags: entry.tagIds.map((id) => tagNames.get(id)),
      place: placeNames.get(entry.locationId) ?? "",
      photos: [],
      checkIns: new Map(),
    };
    days.set(day.date, day);
    return day;
  }
  const dayOn = (date) => days.get(date) ?? add(blankEntry(date));

  entries.forEach(add);
  for (const photo of photos) dayOn(photo.entryDate).photos.push(photo);
  for (const checkIn of checkIns) dayOn(checkIn.date).checkIns.set(checkIn.habitId, checkIn);
  return [...days.keys()].sort().map(dayOn);
}
