// What a habit of Loop becomes here.
import { HIGHEST_TARGET } from "../../habits/schema";
import { counted, withThousands } from "../../text";
import { weeklyPlan } from "../importing/habits";

// YES_AUTO is a day that Loop filled in from the frequency. Nobody ticked it.
const VALUES = { UNKNOWN: -1, NO: 0, YES_AUTO: 1, YES_MANUAL: 2, SKIP: 3 };
// Any higher value is an amount, in thousandths.
const ONE = 1000;

/** A value in either spelling, "SKIP" or "3". NaN if it is neither. */
export const loopValueOf = (text) =>
  /^-?\d{1,15}$/.test(text) ? Number(text) : (VALUES[text.toUpperCase()] ?? NaN);

const isAmount = ({ value }) => value > VALUES.SKIP;

export function routineOfLoopHabit(habit, rows, { findings }) {
  // Older files do not give the type.
  const hasAmounts = habit.type === "numerical" || rows.some(isAmount);
  const {
    countOf,
    step = 1,
    ...becomes
  } = hasAmounts ? amountsRule(habit, rows) : ticksRule(habit);

  function markOf(row) {
    const { date, value } = row;
    if (!isAmount(row)) {
      return { date, count: Number(value === VALUES.YES_MANUAL), skipped: value === VALUES.SKIP };
    }
    const count = Math.max(1, countOf(value / ONE));
    if (Math.round(count * step * ONE) !== value) findings.remark("roundedAmount", row);
    return { date, count };
  }

  const marks = rows
    .filter(({ value }) => value >= VALUES.NO && value !== VALUES.YES_AUTO)
    .map(markOf);
  return { name: habit.name, archived: habit.archived, marks, ...becomes };
}

/** Rounded down, so that keeping to the old schedule keeps to the new one where that can be. */
function ticksRule({ times, days }) {
  const hasEqual = times >= days || days === 7;
  return {
    plan: weeklyPlan(Math.floor((times * 7) / days)),
    change: hasEqual
      ? undefined
      : `Was ${counted(times, "time")} in ${days} days. Dayhue counts by the week.`,
  };
}

function amountsRule({ times, days, target, unit, isCeiling }, rows) {
  const amountText = (amount) =>
    `${Number.isInteger(amount) ? withThousands(amount) : amount} ${unit}`.trim();
  const was = `${amountText(target)} ${days === 1 ? "a day" : `in ${days} days`}`;
  const anyAmount = (daysAWeek, why) => ({
    plan: weeklyPlan(daysAWeek),
    change: `${why}, so any amount ticks its day.`,
    countOf: Math.round,
  });

  if (isCeiling) return anyAmount(1, `Was at most ${was}. Dayhue has no upper limits`);
  if (!(target > 0 && Number.isFinite(target))) {
    return anyAmount(Math.floor((times * 7) / days), "The file gives no target");
  }
  if (days > 1) return anyAmount(1, `Was ${was}. Dayhue’s targets are for one day`);

  const step = stepFor(target, rows);
  const ticks = Math.ceil(target / step);
  return {
    plan: weeklyPlan(7, ticks),
    step,
    change: ticks === target ? undefined : `Was ${was}. One tick stands for ${amountText(step)}.`,
    // Rounding never carries a day across its target.
    countOf: (amount) =>
      amount >= target
        ? Math.max(ticks, Math.round(amount / step))
        : Math.min(ticks - 1, Math.round(amount / step)),
  };
}

/** How much one tick stands for: 10,000 steps become ten ticks of 1,000. */
function stepFor(target, rows) {
  // It takes two ticks to show a day as partly done.
  const fellShort = (row) => isAmount(row) && row.value < target * ONE;
  if (target <= 1) return rows.some(fellShort) ? target / 2 : target;
  let step = 1;
  while (target / step > HIGHEST_TARGET) step *= 10;
  return step;
}
