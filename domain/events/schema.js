import { z } from "zod";
import { toDay } from "../days";
import { dateSchema, idSchema, nameSchema, timeSchema } from "../fields";
import { lengthOf, withThousands } from "../text";

export const EVENT_CATEGORIES = [
  "appointment",
  "birthday",
  "anniversary",
  "trip",
  "milestone",
  "other",
];

const LONGEST_NOTE = 10_000;
// Days. Without it, one daily event could lie on a single day a hundred thousand times over.
const LONGEST_REPEATED = 1000;
/** The most days from one occurrence's start to the next one's. */
const WIDEST_GAPS = { none: Infinity, daily: 1, weekly: 7, monthly: 31, yearly: 366 };

const formFields = {
  title: nameSchema(80, "Give the event a title."),
  category: z.enum(EVENT_CATEGORIES),
  startDate: dateSchema,
  endDate: dateSchema.nullable().default(null),
  allDay: z.boolean().default(true),
  time: timeSchema.nullable().default(null),
  recurrence: z.enum(Object.keys(WIDEST_GAPS)).default("none"),
  recurrenceEnd: dateSchema.nullable().default(null),
  note: z
    .string()
    .refine(
      (note) => lengthOf(note) <= LONGEST_NOTE,
      `Keep the note to ${withThousands(LONGEST_NOTE)} characters or fewer.`,
    )
    .default(""),
};

const daysOf = ({ startDate, endDate }) => toDay(endDate ?? startDate) - toDay(startDate) + 1;

const rule = (field, error, holds) => z.refine(holds, { path: [field], error });

const notBeforeStart = (field, error) =>
  rule(field, error, (event) => event[field] === null || event[field] >= event.startDate);

const endsInOrder = [
  notBeforeStart("endDate", "An event cannot end before it starts."),
  notBeforeStart("recurrenceEnd", "The repeats cannot end before the event starts."),
];

/** What a person chooses about an event. */
export const eventFormSchema = z.object(formFields).check(
  ...endsInOrder,
  rule("time", "Choose a time.", ({ allDay, time }) => allDay || time !== null),
  // An event that runs into its own repeat nearly always has the series' end in the wrong field.
  rule(
    "endDate",
    "It would still be going when it repeats. For the last day of the series, use “Repeat until”.",
    (event) => daysOf(event) <= WIDEST_GAPS[event.recurrence] + 1,
  ),
);

// A restore joins two notes, so a stored one may be longer than the form allows.
const storedFields = { id: idSchema, ...formFields, note: z.string().default("") };

export const eventSchema = z.object(storedFields).check(
  ...endsInOrder,
  rule(
    "endDate",
    `An event that repeats can last ${withThousands(LONGEST_REPEATED)} days at most.`,
    (event) => event.recurrence === "none" || daysOf(event) <= LONGEST_REPEATED,
  ),
);
