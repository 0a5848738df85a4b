import { dayFrom, partsOf, toDate } from "../../domain/days";

// These lie around today, so that there is always something coming up.
const NEAR = [
  { title: "Mum’s birthday", category: "birthday", inDays: 0, yearsAgo: 64, recurrence: "yearly" },
  { title: "Dentist", category: "appointment", inDays: 5, time: "09:30" },
  { title: "Porto", category: "trip", inDays: 9, nights: 2, note: "The train leaves at 8:09." },
  {
    title: "Moved to Lisbon",
    category: "anniversary",
    inDays: 23,
    yearsAgo: 12,
    recurrence: "yearly",
  },
  { title: "Book club", category: "other", inDays: -16, time: "19:00", recurrence: "monthly" },
  { title: "First 5 km swim", category: "milestone", inDays: -6 },
];

const PAST = [
  { title: "Haircut", category: "appointment", time: "17:15" },
  { title: "Eye test", category: "appointment", time: "11:00" },
  { title: "Weekend by the sea", category: "trip", nights: 2 },
  { title: "Walking holiday", category: "trip", nights: 6 },
  { title: "Concert", category: "other", time: "20:30" },
  { title: "Project shipped", category: "milestone" },
];

export function sampleEvents(chance, range, howMany) {
  return Array.from({ length: howMany }, (_, index) => {
    const {
      inDays,
      yearsAgo = 0,
      nights,
      time = null,
      ...event
    } = NEAR[index] ?? chance.oneOf(PAST);
    const day = inDays === undefined ? chance.between(range.from, range.to) : range.to + 1 + inDays;
    const { year, month, dayOfMonth } = partsOf(day);
    const start = dayFrom(year - yearsAgo, month, dayOfMonth);
    return {
      id: chance.id(),
      startDate: toDate(start),
      endDate: nights ? toDate(start + nights) : null,
      allDay: time === null,
      time,
      recurrence: "none",
      recurrenceEnd: null,
      note: "",
      ...event,
    };
  });
}
