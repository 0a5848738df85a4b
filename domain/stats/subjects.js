// A subject is something that a day can have: `{ kind, id, name, days, filters }`. `days` lists
// the days that have it, rated or not, and `filters` finds the same days in Search.
import { weekdayOf } from "../days";
import { isCompleted } from "../habits/states";
import { weekdaysFrom } from "../periods";
import { placeName } from "../places/place";

export const tagSubject = ({ id, name, color }, { daysByTag }) => ({
  kind: "tag",
  id,
  name,
  color,
  days: daysByTag.get(id) ?? [],
  filters: { tagId: id },
});

/** The tags that are on any day, the most used first. */
export const usedTagSubjects = (tags, moodDays) =>
  tags
    .map((tag) => tagSubject(tag, moodDays))
    .filter(({ days }) => days.length > 0)
    .sort((a, b) => b.days.length - a.days.length);

export const placeSubject = (location, { daysByPlace }) => ({
  kind: "place",
  id: location.id,
  name: placeName(location),
  days: daysByPlace.get(location.id) ?? [],
  filters: { locationId: location.id },
});

export function habitSubject(history, range) {
  const { id, name, color } = history.habit;
  const days = habitDaysOf(history, range, isCompleted);
  return { kind: "habit", id, name, color, days, filters: { habitId: id, habitSide: "done" } };
}

export function weekdaySubjects(ratings, { formats, weekStart }) {
  const days = [[], [], [], [], [], [], []];
  ratings.forEach((_, day) => days[weekdayOf(day)].push(day));
  return weekdaysFrom(weekStart).map((weekday) => ({
    kind: "weekday",
    id: weekday,
    name: formats.weekday(weekday),
    days: days[weekday],
    filters: { weekday },
  }));
}

/** The range's days on which the habit's state passes `isWanted`, in order. */
export function habitDaysOf({ from, states }, range, isWanted) {
  const days = [];
  const last = Math.min(range.to - from, states.length - 1);
  for (let i = Math.max(range.from - from, 0); i <= last; i++) {
    if (isWanted(states[i])) days.push(from + i);
  }
  return days;
}

/** Names a subject among those of every kind. */
export const subjectKey = (kind, id) => `${kind} ${id}`;

/** The `tag`, or the habit's `history`, that such a key names. Neither, once it is deleted. */
export const tagOrHabitOf = (key, { tags = [], histories = [] }) => ({
  tag: tags.find(({ id }) => subjectKey("tag", id) === key),
  history: histories.find(({ habit }) => subjectKey("habit", habit.id) === key),
});
