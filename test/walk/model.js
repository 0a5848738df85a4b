// A journal as plain objects, with the rules written out the slow and obvious way. It shares no
// code with the app. Days are numbers, and tags, places and habits go by their names.

export const emptyModel = () => ({
  weekStart: 1,
  entries: {},
  tags: [],
  places: [],
  habits: [],
  events: {},
});

const BLANK = { rating: null, note: "", tags: [], place: null, bookmarked: false, photos: 0 };

export const entryOn = (model, day) => model.entries[day] ?? { ...BLANK, status: "draft" };

export function edit(model, day, fields) {
  model.entries[day] = { ...entryOn(model, day), ...fields };
}

export const canBeSaved = ({ rating, note, tags, place, photos }) =>
  Boolean(rating || note || tags.length || place || photos);

/** Of the `[from, value]` changes that had begun by that day, the one that was made last. */
export const inForce = (changes, day) => changes.findLast(([from]) => from <= day)[1];

const daysOf = (byDay) => Object.keys(byDay).map(Number);

export const firstDayOf = ({ started, marks }) =>
  Math.min(started, ...daysOf(marks).filter((day) => marks[day] > 0));

export const isCompletedOn = ({ marks, plans }, day) =>
  marks[day] >= inForce(plans, day).targetPerDay;

function figuresOf(habit, today, weekStart) {
  const figures = { done: 0, due: 0, streak: 0 };
  let week = { completed: 0, letGo: 0 };
  for (let day = firstDayOf(habit); day <= today; day++) {
    const weekday = new Date(day * 86_400_000).getUTCDay();
    if (weekday === weekStart) week = { completed: 0, letGo: 0 };
    const { scheduleType, weekdays, timesPerWeek } = inForce(habit.plans, day);
    const isCompleted = isCompletedOn(habit, day);
    const isActive = habit.marks[day] !== "skipped" && !inForce(habit.pauses, day);
    const isDue = {
      daily: true,
      weekdays: weekdays.includes(weekday),
      timesPerWeek:
        week.completed < timesPerWeek && (isCompleted || week.letGo >= 7 - timesPerWeek),
    }[scheduleType];

    if (isActive && isDue && (isCompleted || day < today)) {
      figures.due++;
      figures.done += Number(isCompleted);
      figures.streak = isCompleted ? figures.streak + 1 : 0;
    }
    if (isCompleted) week.completed++;
    else if (isActive) week.letGo++;
  }
  return figures;
}

function startsOf({ first, every }, { from, to }) {
  const starts = [];
  for (let day = first; day <= to; day += every) if (day >= from) starts.push(day);
  return starts;
}

/** What the screens of `watchScreens` should show. */
export function expectedScreens(model, { today, openDay, month }) {
  const where = (holds) => daysOf(model.entries).filter((day) => holds(model.entries[day]));
  const inMonth = (holds) => where(holds).filter((day) => day >= month.from && day <= month.to);
  const monthOf = (field) =>
    inMonth((entry) => entry[field]).map((day) => [day, model.entries[day][field]]);
  const usesOf = (names, has) =>
    names.map((name) => {
      const holds = (entry) => has(entry, name);
      return { name, uses: where(holds).length, inMonth: inMonth(holds) };
    });

  return {
    editor: { ...entryOn(model, openDay), exists: openDay in model.entries },
    calendar: { ratings: monthOf("rating"), photos: monthOf("photos") },
    timeline: where((one) => canBeSaved(one) || one.bookmarked).reverse(),
    found: where(({ note }) => note.includes("Café")).reverse(),
    tags: usesOf(model.tags, ({ tags }, name) => tags.includes(name)),
    places: usesOf(model.places, ({ place }, name) => place === name),
    habits: model.habits.map((habit) => ({
      name: habit.name,
      archived: inForce(habit.pauses, Infinity),
      ...figuresOf(habit, today, model.weekStart),
    })),
    events: Object.keys(model.events)
      .sort()
      .map((title) => [title, startsOf(model.events[title], month)]),
  };
}

/** What `storedJournal` should find. */
export const expectedJournal = ({ entries, habits }) => ({
  entries,
  marks: habits.map(({ marks }) => marks),
  photoFiles: Object.values(entries).reduce((sum, { photos }) => sum + photos, 0),
});
