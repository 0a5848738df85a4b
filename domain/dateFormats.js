import { partsOf, toDay, utcMidnightOf } from "./days";

const A_SUNDAY = toDay("2025-03-02");

// The examples are for en-US.
const DAY_STYLES = {
  full: { weekday: "long", month: "long", day: "numeric", year: "numeric" }, // Monday, March 3, 2025
  long: { weekday: "long", month: "long", day: "numeric" }, // Monday, March 3
  medium: { weekday: "short", month: "short", day: "numeric" }, // Mon, Mar 3
  mediumWithYear: { weekday: "short", month: "short", day: "numeric", year: "numeric" },
  short: { month: "short", day: "numeric" }, // Mar 3
  shortWithYear: { month: "short", day: "numeric", year: "numeric" },
  monthAndYear: { month: "long", year: "numeric" }, // March 2025
  month: { month: "long" },
  monthShort: { month: "short" },
  monthInitial: { month: "narrow" },
};

/** Dates and times in the device's spelling. Each day style takes a date or a day number. */
export function createDateFormats({ languageTag, uses24HourClock }) {
  // The months on screen are Gregorian, also where the language has a calendar of its own.
  const locale = `${languageTag.split("-u-")[0]}-u-ca-gregory`;

  // Making a formatter is slow, and so is each call on Android, so both are kept.
  function speller(options) {
    const spelled = new Map();
    let formatter;
    return (instant) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
      if (!spelled.has(+instant)) spelled.set(+instant, formatter.format(instant));
      return spelled.get(+instant);
    };
  }

  function daySpeller(options) {
    const spell = speller(options);
    return (day) => spell(utcMidnightOf(asDay(day)));
  }

  const styles = Object.fromEntries(
    Object.entries(DAY_STYLES).map(([name, options]) => [name, daySpeller(options)]),
  );
  const weekdays = {
    long: daySpeller({ weekday: "long" }),
    short: daySpeller({ weekday: "short" }),
    narrow: daySpeller({ weekday: "narrow" }),
  };
  const spellTime = speller({
    hour: "numeric",
    minute: "2-digit",
    hourCycle: { true: "h23", false: "h12" }[uses24HourClock],
  });
  const withYear = { long: "mediumWithYear", medium: "mediumWithYear", short: "shortWithYear" };

  /** The "long", "medium" or "short" style, with the year added unless it is today's. */
  function nearby(day, today, style = "medium") {
    const isThisYear = partsOf(asDay(day)).year === partsOf(asDay(today)).year;
    return styles[isThisYear ? style : withYear[style]](day);
  }

  return {
    ...styles,
    nearby,
    /** "Mar 3 – Mar 9", with each year that is not plain from today's. */
    span({ from, to }, today) {
      const isOneYear = partsOf(from).year === partsOf(to).year;
      return `${nearby(from, to, "short")} – ${nearby(to, isOneYear ? today : from, "short")}`;
    },
    /** Weekday 0 is Sunday. `width` is "long", "short" or "narrow". */
    weekday: (weekday, width = "long") => weekdays[width](A_SUNDAY + weekday),
    /** Takes "HH:mm". */
    time: (time) => spellTime(new Date(`1970-01-01T${time}:00Z`)),
  };
}

const asDay = (dateOrDay) => (typeof dateOrDay === "string" ? toDay(dateOrDay) : dateOrDay);
