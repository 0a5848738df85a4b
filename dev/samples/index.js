// Made-up journals in the export format. One seed always gives the same life.
import { toDate, toDay } from "../../domain/days";
import { EXPORT_FORMAT, EXPORT_VERSION } from "../../domain/formats/exportSchema";
import { createChance } from "./chance";
import { sampleDays, samplePhotos } from "./days";
import { sampleEvents } from "./events";
import { sampleHabits } from "./habits";

export const SAMPLES = {
  weeks: { title: "3 weeks", days: 21, habits: 4, photos: 8, events: 6 },
  year: { title: "1 year × 8 habits", days: 365, habits: 8, photos: 200, events: 30 },
  decade: { title: "10 years × 20 habits", days: 3652, habits: 20, photos: 2000, events: 300 },
};

/** A journal that ends yesterday, so that today is still to be rated and ticked. */
export function sampleJournal({ today, seed = "dayhue", ...sizes }) {
  const chance = createChance(seed);
  const range = { from: toDay(today) - sizes.days, to: toDay(today) - 1 };
  const { habits, checkIns, liftOn } = sampleHabits(chance, range, sizes.habits);
  const { entries, tags, locations } = sampleDays(chance, range, liftOn);

  return {
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt: `${toDate(range.to)}T23:00:00.000Z`,
    entries,
    tags,
    locations,
    habits,
    checkIns,
    events: sampleEvents(chance, range, sizes.events),
    photos: samplePhotos(chance, entries, sizes.photos),
    settings: {},
  };
}
