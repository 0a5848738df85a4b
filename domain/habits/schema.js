import { z } from "zod";
import {
  colorSchema,
  dateSchema,
  idSchema,
  instantSchema,
  nameSchema,
  timeSchema,
  wholeNumberSchema,
} from "../fields";

export const LONGEST_HABIT_NAME = 40;
export const HIGHEST_TARGET = 20;

const planFields = {
  scheduleType: z.enum(["daily", "weekdays", "timesPerWeek"]),
  // A file may leave empty the field that its schedule does not use.
  weekdays: z
    .array(z.int().min(0).max(6))
    .nullish()
    .transform((weekdays) => [...new Set(weekdays)].sort()),
  timesPerWeek: wholeNumberSchema(1, 7, "Choose from 1 to 7 times a week.")
    .nullish()
    .transform((times) => times ?? 1),
  targetPerDay: wholeNumberSchema(1, HIGHEST_TARGET, `Choose from 1 to ${HIGHEST_TARGET} a day.`),
};

const hasDueDays = z.refine(
  (plan) => plan.scheduleType !== "weekdays" || plan.weekdays.length > 0,
  {
    path: ["weekdays"],
    error: "Choose at least one day.",
  },
);

const formFields = {
  name: nameSchema(LONGEST_HABIT_NAME, "Give the habit a name."),
  icon: z.string(),
  color: colorSchema,
  ...planFields,
  reminderTime: timeSchema.nullable().default(null),
};

/** What a person chooses about a habit. */
export const habitFormSchema = z.object(formFields).check(hasDueDays);

export const habitSchema = z
  .object({
    id: idSchema,
    ...formFields,
    archived: z.boolean().default(false),
    createdAt: instantSchema,
    startDate: dateSchema.nullish(),
    pauses: z.array(z.object({ from: dateSchema, to: dateSchema.nullable() })).default([]),
    earlierPlans: z.array(z.object({ until: dateSchema, ...planFields })).default([]),
  })
  .check(hasDueDays)
  .transform((habit) => ({ ...habit, startDate: habit.startDate ?? habit.createdAt.slice(0, 10) }));

export const checkInSchema = z.object({
  id: idSchema,
  habitId: idSchema,
  date: dateSchema,
  count: z.int().nonnegative(),
  skipped: z.boolean().default(false),
  updatedAt: instantSchema,
});
