import { accentAt } from "../../constants/accents";
import { BLANK_HABIT } from "../../constants/starterHabits";
import { toDate, weekdayOf } from "../../domain/days";
import { daysIn } from "../../domain/periods";

const on = (...weekdays) => ({ scheduleType: "weekdays", weekdays });
const weekly = (timesPerWeek) => ({ scheduleType: "timesPerWeek", timesPerWeek });

// `kept` is how often it is done when it could be, and `lift` what that adds to the day's mood.
const HABITS = [
  { name: "Walk", icon: "footprints", kept: 0.8, lift: 0.9 },
  { name: "Water", icon: "droplet", targetPerDay: 8, kept: 0.78 },
  { name: "Read", icon: "book-open", ...on(1, 2, 3, 4, 5), kept: 0.85 },
  { name: "Swim", icon: "waves", ...weekly(3), kept: 0.42, lift: 0.4 },
  { name: "Meditate", icon: "flower-2", kept: 0.7 },
  { name: "Vitamins", icon: "pill", kept: 0.97 },
  { name: "Early night", icon: "moon", kept: 0.6 },
  { name: "Portuguese", icon: "languages", kept: 0.88 },
  { name: "Stretch", icon: "person-standing", targetPerDay: 2, kept: 0.75 },
  { name: "Guitar", icon: "guitar", ...on(2, 4, 6), kept: 0.8 },
  { name: "Cook at home", icon: "utensils", ...weekly(5), kept: 0.72 },
  { name: "No phone in bed", icon: "phone-off", kept: 0.7 },
  { name: "Floss", icon: "sparkles", kept: 0.93 },
  { name: "Fruit", icon: "apple", targetPerDay: 3, kept: 0.8 },
  { name: "Tidy for ten minutes", icon: "house", kept: 0.82 },
  { name: "Sketch", icon: "pencil", kept: 0.66 },
  { name: "Feed the starter", icon: "sprout", kept: 0.95 },
  { name: "Morning light", icon: "sunrise", kept: 0.8 },
  { name: "Note spending", icon: "piggy-bank", kept: 0.85 },
  { name: "Make the bed", icon: "bed", kept: 0.99 },
];

export function sampleHabits(chance, range, howMany) {
  const startDate = toDate(range.from);
  const checkIns = [];
  const lifts = new Map();

  const habits = HABITS.slice(0, howMany).map(({ kept, lift = 0, ...choices }, index) => {
    const habit = {
      id: chance.id(),
      ...BLANK_HABIT,
      color: accentAt(index),
      ...choices,
      archived: false,
      createdAt: `${startDate}T08:00:00.000Z`,
      startDate,
    };
    for (const day of daysIn(range)) {
      const mark = markFor(chance, habit, kept, day);
      if (!mark) continue;
      const date = toDate(day);
      checkIns.push({
        id: chance.id(),
        habitId: habit.id,
        date,
        ...mark,
        updatedAt: `${date}T19:00:00.000Z`,
      });
      if (mark.count === habit.targetPerDay) lifts.set(day, (lifts.get(day) ?? 0) + lift);
    }
    return habit;
  });
  return { habits, checkIns, liftOn: (day) => lifts.get(day) ?? 0 };
}

function markFor(chance, { scheduleType, weekdays, targetPerDay }, kept, day) {
  if (scheduleType === "weekdays" && !weekdays.includes(weekdayOf(day))) return null;
  if (chance.happens(kept)) return { count: targetPerDay, skipped: false };
  if (chance.happens(0.08)) return { count: 0, skipped: true };
  const isPartly = targetPerDay > 1 && chance.happens(0.7);
  return isPartly ? { count: chance.between(1, targetPerDay - 1), skipped: false } : null;
}
