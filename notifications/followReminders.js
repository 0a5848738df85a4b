import { toDate, toDay } from "../domain/days";
import { weekOf } from "../domain/periods";
import { planReminders } from "../domain/reminders/plan";
import { wallClockAt } from "../domain/zones";
import { createQueue } from "../storage/queue";
import { readReminderGrounds } from "../storage/reminders";
import { createScheduler } from "./scheduler";

const TABLES = ["entries", "habits", "checkIns"];
const LULL = 500;

/** Keeps the planned reminders true to the journal: at start, after changes, on leaving and return. */
export function followReminders({ ports, database, settings, refusedReminders }) {
  const { clock, lifecycle } = ports;
  const schedulePlan = createScheduler(ports);
  const enqueue = createQueue();
  let timer = setTimeout(replanNow, LULL);

  async function replan() {
    const chosen = settings.getState();
    const timeZone = clock.timeZone();
    const now = wallClockAt(clock.now(), timeZone);
    const since = toDate(weekOf(toDay(now.date), chosen.weekStart).from);
    const grounds = await database.read((db) => readReminderGrounds(db, since));
    const plan = planReminders({ now, settings: chosen, ...grounds });
    const isAllowed = await schedulePlan(plan, timeZone);
    const setCount = grounds.loggedHabits.length + (chosen.reminderTime ? 1 : 0);
    refusedReminders.setState(isAllowed ? 0 : setCount, true);
  }

  function replanNow() {
    clearTimeout(timer);
    // After a failed read the last plan stands, until the next change or return.
    enqueue(replan).catch(() => {});
  }

  /** A run of ticks is planned for once. Away from the screen no timer can be counted on. */
  function replanSoon() {
    clearTimeout(timer);
    if (lifecycle.current() === "active") timer = setTimeout(replanNow, LULL);
    else replanNow();
  }

  const stops = [
    database.onChange(
      (change) => change.some(({ table }) => TABLES.includes(table)) && replanSoon(),
    ),
    settings.subscribe(replanSoon),
    lifecycle.subscribe(replanSoon),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    // An erase must not be followed by the tail of a plan.
    return enqueue(() => {});
  };
}
