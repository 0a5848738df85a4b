import { ACCENTS } from "./accents";

export const BLANK_HABIT = {
  name: "",
  icon: "circle-check",
  color: ACCENTS.Blue,
  scheduleType: "daily",
  weekdays: [],
  timesPerWeek: 3,
  targetPerDay: 1,
  reminderTime: null,
};

/** Habits that can be started with a tap. */
export const STARTER_HABITS = [
  { name: "Walk", icon: "footprints", color: ACCENTS.Blue },
  { name: "Water", icon: "droplet", color: ACCENTS.Teal, targetPerDay: 8 },
  { name: "Read", icon: "book-open", color: ACCENTS.Violet },
  { name: "Meditate", icon: "flower-2", color: ACCENTS.Orchid },
  { name: "Exercise", icon: "dumbbell", color: ACCENTS.Pink, scheduleType: "timesPerWeek" },
  { name: "Early night", icon: "moon", color: ACCENTS.Indigo },
  { name: "Stretch", icon: "person-standing", color: ACCENTS.Sky },
  {
    name: "Call someone",
    icon: "phone",
    color: ACCENTS.Slate,
    scheduleType: "timesPerWeek",
    timesPerWeek: 2,
  },
].map((starter) => ({ ...BLANK_HABIT, ...starter }));
