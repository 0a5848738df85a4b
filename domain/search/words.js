import { placeName } from "../places/place";
import { foundByName } from "../text";
import { spanText } from "./spans";

const MOST_SUGGESTED = 6;

/**
 * Each filter in force as `{ key, title, color, removal }`, where `removal` is the change that
 * takes it off. Null if the filters name a tag, a place or a habit that the journal lacks.
 */
export function describeFilters(filters, { tags, locations, habits, formats, today }) {
  const { tagIds, locationId, habitId, habitSide, ratings, weekday } = filters;
  const named = (records, id) => id && records.find((record) => record.id === id);
  const chosenTags = tagIds.map((id) => named(tags, id));
  const place = named(locations, locationId);
  const habit = named(habits, habitId);
  if ([...chosenTags, place, habit].includes(undefined)) return null;

  const flag = (key, title) => filters[key] && { key, title, removal: { [key]: false } };
  return [
    flag("nextDay", "The day after"),
    ...chosenTags.map(({ id, name, color }) => ({
      key: id,
      title: name,
      color,
      removal: { tagIds: tagIds.filter((other) => other !== id) },
    })),
    place && { key: "place", title: placeName(place), removal: { locationId: null } },
    habit && {
      key: "habit",
      title: `${habit.name} ${habitSide === "done" ? "done" : "not done"}`,
      color: habit.color,
      removal: { habitId: null },
    },
    ratings.length > 0 && {
      key: "ratings",
      title: `Rated ${runsOf(ratings)}`,
      removal: { ratings: [] },
    },
    weekday !== null && {
      key: "weekday",
      title: formats.weekday(weekday),
      removal: { weekday: null },
    },
    (filters.from || filters.to) && {
      key: "dates",
      title: spanText(filters, formats, today),
      removal: { from: null, to: null },
    },
    flag("bookmarked", "Bookmarked"),
    flag("written", "With a note"),
    flag("photos", "With photos"),
    flag("rated", "With a rating"),
  ].filter(Boolean);
}

/** The tags and places whose names hold the typed text. Each `change` looks for one instead. */
export function suggestFilters({ text }, { tags, locations }) {
  const suggestions = [
    ...tags.map(({ id, name, color }) => ({
      key: id,
      title: name,
      color,
      change: { text: "", tagIds: [id] },
    })),
    ...locations.map((place) => ({
      key: place.id,
      title: placeName(place),
      change: { text: "", locationId: place.id },
    })),
  ];
  return foundByName(suggestions, text, ({ title }) => title).slice(0, MOST_SUGGESTED);
}

/** 9, 2, 8 and 7 are "2, 7–9". */
function runsOf(numbers) {
  const sorted = [...numbers].sort((a, b) => a - b);
  const starts = sorted.filter((number) => !sorted.includes(number - 1));
  const ends = sorted.filter((number) => !sorted.includes(number + 1));
  return starts.map((start, i) => (start === ends[i] ? start : `${start}–${ends[i]}`)).join(", ");
}
