import { checkIn, skipDay } from "../../actions/checkIns";
import {
  archiveHabit,
  arrangeHabits,
  eraseHabit,
  resumeHabit,
  reviseHabit,
  startHabit,
} from "../../actions/habits";
import { changeSettings } from "../../actions/settings";
import { edit, firstDayOf, inForce, isCompletedOn } from "./model";

const MOST_HABITS = 4;
const ALWAYS = -Infinity;

const aPlan = ({ between, oneOf }) => ({
  scheduleType: oneOf(["daily", "weekdays", "timesPerWeek"]),
  weekdays: [between(0, 2), between(3, 6)],
  timesPerWeek: between(1, 7),
  targetPerDay: oneOf([1, 1, 2]),
});

const formOf = (name, plan) => ({ name, icon: "check", color: "#5B8DEF", ...plan });

/** Gives the move one of the model's habits, and its `id` in the journal. */
const onAHabit = (move) => (scene) => {
  const habit = scene.chance.oneOf(scene.model.habits);
  if (!habit) return;
  const { id } = scene.screens.values().habits.find((one) => one.habit.name === habit.name).habit;
  return move({ ...scene, habit, id });
};

export function start({ journal, model, chance, today, step }) {
  if (model.habits.length === MOST_HABITS) return;
  const [name, plan] = [`Habit ${step}`, aPlan(chance)];
  const changes = { plans: [[ALWAYS, plan]], pauses: [[ALWAYS, false]] };
  return {
    act: () => startHabit(journal, formOf(name, plan)),
    expected: () => model.habits.push({ name, started: today, marks: {}, ...changes }),
  };
}

export const tick = onAHabit(({ journal, model, chance, habit, id, day, date, today }) => {
  const mark = chance.oneOf([0, 1, 1, 2, 2, 3, "skipped"]);
  function expected() {
    if (mark === 0) delete habit.marks[day];
    else habit.marks[day] = mark;
    if (mark > 0) edit(model, day, {});
  }
  return {
    act: () => (mark === "skipped" ? skipDay(journal, id, date) : checkIn(journal, id, date, mark)),
    expected: (day <= today || mark === 0) && expected,
  };
});

export const reschedule = onAHabit(({ journal, chance, habit, id, today }) => {
  const plan = aPlan(chance);
  return {
    act: () => reviseHabit(journal, id, formOf(habit.name, plan)),
    expected: () => habit.plans.push([firstDayOf(habit) < today ? today : ALWAYS, plan]),
  };
});

export const shelve = onAHabit(({ journal, habit, id, today }) => {
  const pauses = !inForce(habit.pauses, Infinity);
  const from = pauses && isCompletedOn(habit, today) ? today + 1 : today;
  return {
    act: () => (pauses ? archiveHabit : resumeHabit)(journal, id),
    expected: () => habit.pauses.push([from, pauses]),
  };
});

export const putFirst = onAHabit(({ journal, model, habit, id }) => ({
  act: () => arrangeHabits(journal, [id]),
  expected: () => (model.habits = [...new Set([habit, ...model.habits])]),
}));

export const giveUp = onAHabit(({ journal, model, habit, id }) => ({
  act: () => eraseHabit(journal, id),
  expected: () => (model.habits = model.habits.filter((other) => other !== habit)),
}));

export function moveWeekStart({ journal, model, chance }) {
  const weekStart = chance.between(0, 6);
  return {
    act: () => changeSettings(journal, { weekStart }),
    expected: () => (model.weekStart = weekStart),
  };
}
