import { toDate } from "../../domain/days";
import { openDays } from "../../hooks/navigation";

/** Lists those days of the range that pass Search's `filters`. */
export const openDaysIn = ({ from, to }, filters) =>
  openDays({ ...filters, from: toDate(from), to: toDate(to) });
