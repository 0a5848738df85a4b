import { isWithin, weekdaysFrom, weekOf } from "../periods";
import { capitalised, counted, dotted, withThousands } from "../text";
import { isListedOn, standingOn, weekProgressOn } from "./day";
import { planOn } from "./plans";
import { streakOf } from "./streak";

const TIMES = { 1: "once", 2: "twice" };
const times = (count) => TIMES[count] ?? `${count} times`;

export const LOOK_WORDS = {
  done: "Done",
  partly: "Partly done",
  missed: "Missed",
  skipped: "Skipped",
  rest: "Not due",
  open: "Not done yet",
};

/** "Done", or "Partly done, 5 of 8". */
export function standingText({ look, count, target }) {
  const hasCount = count > 1 || (count > 0 && target > 1);
  return hasCount ? `${LOOK_WORDS[look]}, ${count} of ${target}` : LOOK_WORDS[look];
}

export const streakText = (streak) => `${streak} in a row`;

const weekProgressText = ({ completed, needed }, isThisWeek) =>
  completed >= needed
    ? "Done for the week"
    : `${completed} of ${needed} ${isThisWeek ? "this" : "that"} week`;

/** "5 of 8 · 2 of 3 this week · 4 in a row", or the schedule when there is nothing to tell yet. */
export function habitDayText(history, day, today, calendar) {
  const { look, count, target } = standingOn(history, day);
  const week = weekProgressOn(history, day, calendar.weekStart);
  const streak = day === today ? streakOf(history) : 0;
  const facts = [
    look === "skipped" && LOOK_WORDS.skipped,
    !isListedOn(history, day) && (look === "done" ? "Extra" : LOOK_WORDS.rest),
    look !== "skipped" && Math.max(target, count) > 1 && `${count} of ${target}`,
    week && weekProgressText(week, isWithin(weekOf(today, calendar.weekStart), day)),
    streak > 0 && streakText(streak),
  ];
  return dotted(facts) || scheduleText(planOn(history.habit, day), calendar);
}

/** "2 of 3 done", or null on a day with nothing due. */
export const progressText = ({ completed, total }) =>
  total > 0 ? `${completed} of ${total} done` : null;

/** "Last 30 days: 26 done, 3 missed, 1 skipped". */
export function spokenStandings(standings) {
  const counts = Object.entries(LOOK_WORDS).flatMap(([look, word]) => {
    const days = standings.filter((standing) => standing.look === look).length;
    return days > 0 ? `${days} ${word.toLowerCase()}` : [];
  });
  return `Last ${standings.length} days: ${counts.join(", ")}`;
}

/** "Every day", "8 times a day", "Mon, Wed, Fri" or "3 times a week, twice a day". */
export function scheduleText(plan, calendar) {
  if (plan.targetPerDay === 1) return dueDaysText(plan, calendar);
  const perDay = `${times(plan.targetPerDay)} a day`;
  return plan.scheduleType === "daily"
    ? capitalised(perDay)
    : `${dueDaysText(plan, calendar)}, ${perDay}`;
}

/** "Weekdays at 8:00". */
export function reminderText(habit, calendar) {
  const at = `at ${calendar.formats.time(habit.reminderTime)}`;
  return habit.scheduleType === "timesPerWeek"
    ? `Each day ${at}, until the week is done`
    : `${dueDaysText(habit, calendar)} ${at}`;
}

const NAMED_WEEKDAYS = {
  "0123456": "Every day",
  12345: "Weekdays",
  "06": "Weekends",
  "": "No days yet",
};

function dueDaysText({ scheduleType, weekdays, timesPerWeek }, { formats, weekStart }) {
  if (scheduleType === "daily") return "Every day";
  if (scheduleType === "timesPerWeek") return capitalised(`${times(timesPerWeek)} a week`);
  return (
    NAMED_WEEKDAYS[[...weekdays].sort().join("")] ??
    weekdaysFrom(weekStart)
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => formats.weekday(weekday, "short"))
      .join(", ")
  );
}

/** "20 of 22 due days". */
export const tallyText = ({ done, due }) =>
  due === 0 ? "no due days" : `${withThousands(done)} of ${counted(due, "due day")}`;

/** What a mood link lacks before it may be shown. */
export function stillNeededText({ done, notDone }) {
  const needs = [
    done.daysNeeded > 0 && `${counted(done.daysNeeded, "more rated day")} with it done`,
    notDone.daysNeeded > 0 && `${counted(notDone.daysNeeded, "more rated day")} without it`,
  ];
  return `A fair comparison needs ${needs.filter(Boolean).join(", and ")}.`;
}
