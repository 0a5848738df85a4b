import {
  habitSubject,
  placeSubject,
  tagSubject,
  weekdaySubjects,
} from "../../domain/stats/subjects";
import { locationsQuery } from "../../storage/locations";
import { tagsQuery } from "../../storage/tags";
import { useCalendarWords } from "../useCalendarWords";
import { useLiveQuery } from "../useLiveQuery";

/** A period's "tags", "places", "weekdays" or "Dailies"; undefined until they are read. */
export function useSubjects(cut, { range, ratings, moodDays, histories }) {
  const calendar = useCalendarWords();
  const tags = useLiveQuery(tagsQuery);
  const locations = useLiveQuery(locationsQuery);
  if (cut === "tags") return tags?.map((tag) => tagSubject(tag, moodDays));
  if (cut === "places") return locations?.map((location) => placeSubject(location, moodDays));
  if (cut === "weekdays") return weekdaySubjects(ratings, calendar);
  return histories.map((history) => habitSubject(history, range));
}
