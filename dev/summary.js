import { toDate, toDay } from "../domain/days";
import { occurrencesIn } from "../domain/events/occurrences";
import { averageOf } from "../domain/figures";
import { loggedHabitsOf } from "../domain/formats/loggedHabits";
import { moodLinkOf } from "../domain/habits/moodLink";
import { historyOf } from "../domain/habits/states";
import { bestStreakOf, streakOf } from "../domain/habits/streak";
import { tallyOf } from "../domain/habits/tally";
import { monthOf } from "../domain/periods";

const MONDAY = 1;

/** What `inspect` prints: the figures that the app would show for a file's journal on `today`. */
export function summaryOf({ source, records, unknownMoods, leftOut }, today) {
  const entries = [...records.entries].sort((a, b) => toDay(a.date) - toDay(b.date));
  const rated = entries.filter(({ rating }) => rating !== null);
  const ratings = new Map(rated.map(({ date, rating }) => [toDay(date), rating]));
  const calendar = { today, weekStart: records.settings.weekStart ?? MONDAY };
  const histories = loggedHabitsOf(records).map((logged) => historyOf(logged, calendar));

  return {
    source,
    days: entries.length,
    ratedDays: rated.length,
    firstDay: entries[0]?.date ?? null,
    lastDay: entries.at(-1)?.date ?? null,
    average: averageRatingOf(rated),
    tags: tagFigures(records.tags, rated),
    habits: histories.map((history) => habitFigures(history, ratings)),
    events: occurrencesIn(records.events, monthOf(toDay(today))).map(({ event, from, to }) => ({
      title: event.title,
      start: toDate(from),
      end: toDate(to),
    })),
    insights: [],
    unknownMoods,
    leftOut,
  };
}

function averageRatingOf(rated) {
  const sum = rated.reduce((total, { rating }) => total + rating, 0);
  return averageOf(sum, rated.length);
}

function tagFigures(tags, rated) {
  const tagged = new Map(tags.map(({ id }) => [id, []]));
  for (const entry of rated) entry.tagIds.forEach((id) => tagged.get(id).push(entry));
  return tags.map(({ id, name }) => ({
    name,
    days: tagged.get(id).length,
    average: averageRatingOf(tagged.get(id)),
  }));
}

function habitFigures(history, ratings) {
  const { done, due, extra } = tallyOf([history]);
  const link = moodLinkOf(history, ratings);
  return {
    name: history.habit.name,
    completedDays: done + extra,
    done,
    due,
    streak: streakOf(history),
    bestStreak: bestStreakOf(history),
    moodLink: link.isReady ? { done: link.done.average, notDone: link.notDone.average } : null,
  };
}
