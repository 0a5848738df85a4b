import { weekdaysFrom } from "../periods";
import { counted, withThousands } from "../text";

const TIMES = { 1: "once", 2: "twice" };
const times = (count) => TIMES[count] ?? `${count} times`;
const capitalised = (text) => text[0].toUpperCase() + text.slice(1);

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

export const weekProgressText = ({ completed, needed }, isThisWeek) =>
  completed >= needed
    ? "Done for the week"
    : `${completed} of ${needed} ${isThisWeek ? "this" : "that"} week`;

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
