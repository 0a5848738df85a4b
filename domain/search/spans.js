// The dates filter: `from` and `to` are dates, and either may be null for an open end.
import { toDate, toDay } from "../days";
import { monthOf, weekOf, yearOf } from "../periods";

const datesOf = ({ from, to }) => ({ from: toDate(from), to: toDate(to) });

/** The spans that one tap chooses. */
export function spansAround(today, weekStart) {
  const day = toDay(today);
  return [
    { title: "This week", ...datesOf(weekOf(day, weekStart)) },
    { title: "This month", ...datesOf(monthOf(day)) },
    { title: "Last month", ...datesOf(monthOf(monthOf(day).from - 1)) },
    { title: "This year", ...datesOf(yearOf(day)) },
    { title: "Last year", ...datesOf(yearOf(yearOf(day).from - 1)) },
  ];
}

/** "2025", "March 2025", "Mar 3 – Mar 9" or "From Mar 3". */
export function spanText({ from, to }, formats, today) {
  const spell = (date) => formats.nearby(date, today, "short");
  if (!from) return `Until ${spell(to)}`;
  if (!to) return `From ${spell(from)}`;
  if (from === to) return spell(from);

  const range = { from: toDay(from), to: toDay(to) };
  const fills = (period) => period.from === range.from && period.to === range.to;
  if (fills(yearOf(range.from))) return from.slice(0, 4);
  return fills(monthOf(range.from)) ? formats.monthAndYear(from) : formats.span(range, today);
}
