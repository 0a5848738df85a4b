import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";
import { dayFrom, partsOf, utcMidnightOf } from "./days";

dayjs.extend(utc);

/** Rises by one from each month to the next. */
export function monthNumberOf(day) {
  const { year, month } = partsOf(day);
  return year * 12 + month;
}

/** The same day of another month, or a shorter month's last: Jan 31 and one month is Feb 28. */
export function shiftMonths(day, months) {
  const shifted = dayjs.utc(utcMidnightOf(day)).add(months, "month");
  return dayFrom(shifted.year(), shifted.month() + 1, shifted.date());
}
