// A calendar day has two spellings. A `date` is the text "2025-03-03", which records and routes
// hold. A `day` is its number, counted from 1970-01-01, which loops and ranges use. Neither has a
// time zone, so travel and clock changes move nothing.

export const MS_PER_DAY = 86_400_000;
const THURSDAY = 4;

export const FIRST_DATE = "1900-01-01";
export const LAST_DATE = "2199-12-31";

/** Months count from 1. A month or day past its end rolls over: (2025, 13, 1) is 2026-01-01. */
export const dayFrom = (year, month, dayOfMonth) =>
  Date.UTC(year, month - 1, dayOfMonth) / MS_PER_DAY;

export const toDay = (date) => dayFrom(+date.slice(0, 4), +date.slice(5, 7), +date.slice(8, 10));

/** The day's first instant in UTC, for formatters that are told to read it in UTC. */
export const utcMidnightOf = (day) => new Date(day * MS_PER_DAY);

export const toDate = (day) => utcMidnightOf(day).toISOString().slice(0, 10);

export function partsOf(day) {
  const midnight = utcMidnightOf(day);
  return {
    year: midnight.getUTCFullYear(),
    month: midnight.getUTCMonth() + 1,
    dayOfMonth: midnight.getUTCDate(),
  };
}

export const yearText = (day) => String(partsOf(day).year);

/** 0 is Sunday. */
export const weekdayOf = (day) => (((day + THURSDAY) % 7) + 7) % 7;

export const shiftDate = (date, days) => toDate(toDay(date) + days);

/** Whether the value names a day that exists, within the years a journal can hold. */
export const isDate = (value) =>
  typeof value === "string" &&
  /^\d{4}-\d{2}-\d{2}$/.test(value) &&
  value >= FIRST_DATE &&
  value <= LAST_DATE &&
  toDate(toDay(value)) === value;
