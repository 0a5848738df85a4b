// No code runs before a reminder fires, so each is planned ahead for one date and withdrawn when
// its day no longer needs it.
import { toDate, toDay } from "../days";
import { isWaitingOn, spanOf } from "../habits/states";
import { daysIn } from "../periods";

// iOS keeps 64, and silently drops the rest.
const SLOTS = 60;
const DAILY_SLOTS = 14;

const DAILY_WORDS = { title: "How was your day?", body: "Take a moment to give it a colour." };
const DISCREET_WORDS = { title: "Your Dailies", body: "Something small is waiting for you." };

/**
 * The reminders still to come after `now`, a `{ date, time }` on the wall clock. Each is
 * `{ id, date, time, words }`. The habits' logs need only go back to the start of this week.
 */
export function planReminders({ now, settings, completeDates, loggedHabits }) {
  const days = daysIn({ from: toDay(now.date), to: toDay(now.date) + SLOTS });
  const isAhead = ({ date, time }) => date > now.date || time > now.time;

  const plan = (settings.reminderTime ? days : [])
    .map((day) => reminderOn(day, "daily", settings.reminderTime, DAILY_WORDS))
    .filter((reminder) => isAhead(reminder) && !completeDates.includes(reminder.date))
    .slice(0, DAILY_SLOTS);

  const histories = loggedHabits
    .map((logged) => ({ ...logged, from: spanOf(logged).from }))
    .sort((a, b) => minuteOf(a.habit.reminderTime) - minuteOf(b.habit.reminderTime));
  for (const day of days) {
    if (plan.length >= SLOTS) break;
    plan.push(...habitRemindersOn(day, histories, settings).filter(isAhead));
  }
  return plan.slice(0, SLOTS);
}

/** Under the lock no habit is named, so those that share a time share one reminder. */
function habitRemindersOn(day, histories, { weekStart, lockEnabled }) {
  const waiting = histories
    .filter((history) => isWaitingOn(history, day, weekStart))
    .map(({ habit }) => habit);
  if (lockEnabled) {
    const times = new Set(waiting.map(({ reminderTime }) => reminderTime));
    return [...times].map((time) =>
      reminderOn(day, `dailies-${minuteOf(time)}`, time, DISCREET_WORDS),
    );
  }
  return waiting.map(({ id, name, reminderTime }) =>
    reminderOn(day, `habit-${id}`, reminderTime, { title: name, body: "Whenever you’re ready." }),
  );
}

function reminderOn(day, subject, time, words) {
  const date = toDate(day);
  return { id: `${subject}-${date}`, date, time, words };
}

const minuteOf = (time) => time.slice(0, 2) * 60 + Number(time.slice(3));
