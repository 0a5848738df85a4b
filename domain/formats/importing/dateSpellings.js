// The ways in which apps and spreadsheets write a date or a time.
import de from "dayjs/locale/de";
import en from "dayjs/locale/en";
import es from "dayjs/locale/es";
import fr from "dayjs/locale/fr";
import it from "dayjs/locale/it";
import nl from "dayjs/locale/nl";
import pt from "dayjs/locale/pt";
import { dayFrom, isDate, toDate } from "../../days";
import { foldForSearch } from "../../text";

export const DATE_ORDERS = ["dayFirst", "monthFirst", "yearFirst"];

const SHORTEST_MONTH_NAME = 3;
const SPREADSHEET_DAY_ZERO = dayFrom(1899, 12, 30);
const MINUTES_PER_DAY = 1440;

/** "sep", "sept" and "septembre" are all 9. A start that two months share is null. */
const MONTHS = new Map();
for (const { months } of [en, de, es, fr, it, nl, pt]) {
  months.map(foldForSearch).forEach((name, index) => {
    for (let length = SHORTEST_MONTH_NAME; length <= name.length; length++) {
      const start = name.slice(0, length);
      MONTHS.set(start, MONTHS.has(start) && MONTHS.get(start) !== index + 1 ? null : index + 1);
    }
  });
}

export const twoDigits = (number) => String(number).padStart(2, "0");

/** Null if there is no such day. */
export function dateFrom(year, month, dayOfMonth) {
  const date = `${year}-${twoDigits(month)}-${twoDigits(dayOfMonth)}`;
  return isDate(date) ? date : null;
}

/** Every date that a text can mean, as `{ date }`, with its `order` where that had to be assumed. */
export function readingsOf(text, today) {
  if (isDate(text)) return [{ date: text }];
  const withoutTime = text.replace(/[T\s]\d\d?:\d\d.*/, "");
  return possibleReadings(withoutTime, today).filter(({ date }) => date);
}

/** A journal looks back, so "65" is 1965. */
function fullYear(year, today) {
  if (year.length !== 2) return year;
  return `20${year}` <= today.slice(0, 4) ? `20${year}` : `19${year}`;
}

function possibleReadings(text, today) {
  const dateIn = (year, month, dayOfMonth) => dateFrom(fullYear(year, today), month, dayOfMonth);
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    return [{ date: toDate(SPREADSHEET_DAY_ZERO + parseInt(text, 10)) }];
  }
  const numbers = /^(\d{4})(\d\d)(\d\d)$/.exec(text)?.slice(1) ?? text.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  if (numbers.length === 2) {
    const words = foldForSearch(text).match(/[a-z]+/g) ?? [];
    const month = words.map((word) => MONTHS.get(word)).findLast(Boolean);
    const [year, dayOfMonth] = first.length === 4 ? [first, second] : [second, first];
    return [{ date: dateIn(year, month, dayOfMonth) }];
  }
  if (numbers.length !== 3) return [];
  if (first.length === 4) return [{ date: dateFrom(first, second, third) }];
  const dates = {
    dayFirst: dateIn(third, second, first),
    monthFirst: dateIn(third, first, second),
    yearFirst: text.includes("-") && dateIn(first, second, third),
  };
  return DATE_ORDERS.map((order) => ({ order, date: dates[order] }));
}

/** "18:05", or null if there is no such time. */
export function timeFrom(hour, minute) {
  const time = `${twoDigits(hour)}:${twoDigits(minute)}`;
  return /^\d\d:[0-5]\d$/.test(time) && hour < 24 ? time : null;
}

/** Reads "18:50", "6:50 pm", "6:50:00 P.M." and a spreadsheet's share of a day. */
export function readTime(text) {
  if (/^0([.,](\d|\d{3,}))?$/.test(text)) {
    const minutes = Math.round(Number(text.replace(",", ".")) * MINUTES_PER_DAY);
    return timeFrom(Math.floor(minutes / 60), minutes % 60);
  }
  const [, hour, minute, half] =
    /^(\d\d?)[:.h](\d\d)(?::\d\d)?\s?(?:([ap])\.?\s?m\.?)?$/.exec(text.toLowerCase()) ?? [];
  return timeFrom(half ? (hour % 12) + (half === "p" ? 12 : 0) : hour, minute);
}
