import { toDate, toDay } from "../domain/days";
import { occurrencesIn } from "../domain/events/occurrences";
import { loggedHabitsOf } from "../domain/habits/log";
import { moodLinkOf } from "../domain/habits/moodLink";
import { historyOf } from "../domain/habits/states";
import { bestStreakOf, streakOf } from "../domain/habits/streak";
import { tallyOf } from "../domain/habits/tally";
import { monthOf } from "../domain/periods";
import { moodOn, overallMood } from "../domain/stats/mood";
import { tagSubject } from "../domain/stats/subjects";
import { insightsOf, moodDaysOf } from "./insights";

const MONDAY = 1;

/** What `inspect` prints: the figures that the app would show for a file's journal on `today`. */
export function summaryOf({ source, records, unknownMoods, leftOut }, today) {
  const entries = [...records.entries].sort((a, b) => toDay(a.date) - toDay(b.date));
  const { tags, locations } = records;
  const moodDays = moodDaysOf(entries);
  const { ratings } = moodDays;
  const calendar = { today, weekStart: records.settings.weekStart ?? MONDAY };
  const histories = loggedHabitsOf(records).map((logged) => historyOf(logged, calendar));

  return {
    source,
    days: entries.length,
    ratedDays: ratings.size,
    firstDay: entries[0]?.date ?? null,
    lastDay: entries.at(-1)?.date ?? null,
    average: overallMood(ratings).average,
    tags: tags.map((tag) => tagFigures(tag, moodDays)),
    habits: histories.map((history) => habitFigures(history, ratings)),
    events: occurrencesIn(records.events, monthOf(toDay(today))).map(({ event, from, to }) => ({
      title: event.title,
      start: toDate(from),
      end: toDate(to),
    })),
    insights: insightsOf({ moodDays, tags, locations, histories }, calendar.weekStart).map(
      ({ kind, subject, value, strength, text }) => ({ kind, subject, value, strength, text }),
    ),
    unknownMoods,
    leftOut,
  };
}

function tagFigures(tag, moodDays) {
  const { days, average } = moodOn(moodDays.ratings, tagSubject(tag, moodDays).days);
  return { name: tag.name, days, average };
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
