import { toDay } from "../../days";
import { eachRecord } from "../../progress";
import { recordLabel } from "../faults";
import { UNDATED } from "../importing/dates";
import { dateFrom } from "../importing/dateSpellings";
import { weeklyPlan } from "../importing/habits";
import { asNumber, asRecords, asText, indexById } from "../importing/loose";

const QUIET_DAYS = 30;
const FROM_TICKS = "Daylio’s schedule cannot be read, so this follows how often you ticked it.";

/** The goals of a Daylio backup. One with no name goes by its activity's. */
export async function routinesOfGoals(backup, { report, findings, today }) {
  const [goals, tags] = [indexById(backup.goals, "goal_id"), indexById(backup.tags)];
  const datesByGoal = new Map([...goals.keys()].map((id) => [id, new Set()]));
  const ticks = asRecords(backup.goalEntries);
  const january = januaryOf(ticks);

  await eachRecord(ticks, "Reading the goals", report, ({ goalId, year, month, day }, index) => {
    const date = dateFrom(asNumber(year), asNumber(month) - january + 1, asNumber(day));
    const dates = datesByGoal.get(asText(goalId));
    if (date && dates) return dates.add(date);
    findings.leaveOut(
      recordLabel("checkIns", index),
      date ? "the goal is not in the file." : UNDATED,
    );
  });

  return [...goals].map(([id, goal]) => {
    const dates = [...datesByGoal.get(id)].sort();
    const [first, last] = [dates[0] ?? today, dates.at(-1) ?? today].map(toDay);
    const isQuiet = dates.length === 0 || toDay(today) - last > QUIET_DAYS;
    return {
      name: asText(goal.name) || asText(tags.get(asText(goal.id_tag))?.name),
      plan: weeklyPlan(Math.round((dates.length * 7) / Math.max(7, last - first + 1))),
      change: FROM_TICKS,
      // What the other states mean is not documented, so a goal that is in use stays in use.
      archived: Boolean(asNumber(goal.state)) && isQuiet,
      marks: dates.map((date) => ({ date, count: 1 })),
    };
  });
}

/** Ticks count months from 1, unlike entries, unless the instants of their making say otherwise. */
function januaryOf(ticks) {
  const votesFor = (january) =>
    ticks.filter(({ month, day, createdAt }) => {
      const made = new Date(asNumber(createdAt));
      return made.getUTCDate() === day && made.getUTCMonth() + january === month;
    }).length;
  return ticks.some(({ month }) => month === 0) || votesFor(0) > votesFor(1) ? 0 : 1;
}
