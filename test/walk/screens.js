// The real journal, read as the screens read it, and put into the model's terms.
import { toDate, toDay } from "../../domain/days";
import { occurrencesIn } from "../../domain/events/occurrences";
import { keptHistoryOf } from "../../domain/habits/states";
import { streakOf } from "../../domain/habits/streak";
import { tallyOf } from "../../domain/habits/tally";
import { ALL_TIME, monthOf } from "../../domain/periods";
import { PHOTO_FOLDER } from "../../domain/photos/paths";
import { filtersOf } from "../../domain/search/filters";
import { glanceQuery, latestEntryDaysQuery } from "../../storage/calendar";
import { entryQuery } from "../../storage/entries";
import { eventsQuery } from "../../storage/events";
import { habitsQuery } from "../../storage/habits";
import { placeUsesQuery } from "../../storage/locations";
import { moodDaysQuery } from "../../storage/moodDays";
import { readRecords } from "../../storage/records";
import { searchQuery } from "../../storage/search";
import { tagUsesQuery } from "../../storage/tags";

const EVERY_ROW = 1000;

const nameOf = (records, id) => records.find((record) => record.id === id).name;
const byName = (a, b) => (a.name < b.name ? -1 : 1);

const plainEntry = (entry, photos, { tags, locations }) => ({
  rating: entry.rating,
  note: entry.noteHtml,
  tags: entry.tagIds.map((id) => nameOf(tags, id)).sort(),
  place: entry.locationId && nameOf(locations, entry.locationId),
  bookmarked: entry.bookmarked,
  photos,
  status: entry.status,
});

/** Keeps live queries open on a day, its month and the whole journal. `shown()` reads no table. */
export function watchScreens(journal, openDay) {
  const month = monthOf(openDay);
  const stores = Object.entries({
    entry: entryQuery(toDate(openDay)),
    glance: glanceQuery(month),
    moodDays: moodDaysQuery(month),
    timeline: latestEntryDaysQuery(ALL_TIME.to, EVERY_ROW),
    search: searchQuery(filtersOf({ text: "cafe" }), null, { start: 0, end: EVERY_ROW }),
    tags: tagUsesQuery,
    locations: placeUsesQuery,
    habits: habitsQuery,
    events: eventsQuery,
  }).map(([name, query]) => [name, journal.queries.watch(query)]);
  const stops = stores.map(([, store]) => store.subscribe(() => {}));

  const values = () =>
    Object.fromEntries(
      stores.map(([name, store]) => {
        const { value, error } = store.getState();
        if (error) throw error;
        return [name, value];
      }),
    );

  return {
    openDay,
    month,
    values,
    shown: () => shownBy(values(), journal, month),
    close: () => stops.forEach((stop) => stop()),
  };
}

function shownBy(values, journal, month) {
  const { entry, glance, moodDays, timeline, search, tags, locations, habits, events } = values;
  const { weekStart } = journal.settings.getState();
  const usesOf = (records, field, daysById) =>
    [...records].sort(byName).map(({ id, name, [field]: uses }) => {
      return { name, uses, inMonth: [...(daysById.get(id) ?? [])].sort() };
    });

  return {
    editor: { ...plainEntry(entry, entry.photoCount, values), exists: entry.id !== null },
    calendar: { ratings: [...glance.ratings], photos: [...glance.photoCounts] },
    timeline: timeline.entryDays,
    found: search.days,
    tags: usesOf(tags, "uses", moodDays.daysByTag),
    places: usesOf(locations, "days", moodDays.daysByPlace),
    habits: habits.map((logged) => {
      const history = keptHistoryOf(logged, { today: journal.today.getState(), weekStart });
      const { name, archived } = logged.habit;
      const { done, due } = tallyOf([history]);
      return { name, archived, done, due, streak: streakOf(history) };
    }),
    events: events
      .map((event) => [event.title, occurrencesIn([event], month).map(({ from }) => from)])
      .sort(),
  };
}

/** Every entry and check-in, straight from the database, and how many photo files there are. */
export async function storedJournal({ database, ports: { files } }) {
  const records = await database.read((db) => readRecords(db, async () => {}));
  const photosOn = (date) => records.photos.filter(({ entryDate }) => entryDate === date).length;
  const byDay = (list, valueOf) =>
    Object.fromEntries(list.map((record) => [toDay(record.date), valueOf(record)]));

  return {
    entries: byDay(records.entries, (entry) => plainEntry(entry, photosOn(entry.date), records)),
    marks: records.habits.map(({ id }) =>
      byDay(
        records.checkIns.filter(({ habitId }) => habitId === id),
        ({ skipped, count }) => (skipped ? "skipped" : count),
      ),
    ),
    photoFiles: (await files.list(files.documentUri(PHOTO_FOLDER))).length,
  };
}
