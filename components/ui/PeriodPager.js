import { useState } from "react";
import { useDateFormats, useSetting, useToday } from "../../context/journal";
import { toDay, yearText } from "../../domain/days";
import { ALL_TIME, nearestIn, periodOf, shiftPeriods } from "../../domain/periods";
import { Pager } from "./Pager";
import { PeriodSheet } from "./PeriodSheet";

/**
 * The "week", "month" or "year" that holds `day`. Its arrows step and its title jumps, and
 * `onChange` gets a day of the new period, always within `range`.
 */
export function PeriodPager({ unit, day, range = ALL_TIME, title, onChange }) {
  const formats = useDateFormats();
  const today = toDay(useToday());
  const period = periodOf(unit, day, useSetting("weekStart"));
  const [isJumping, setIsJumping] = useState(false);
  const show = (wanted) => onChange(nearestIn(range, wanted));
  const nameOf = {
    week: () => formats.span(period, today),
    month: () => formats.monthAndYear(period.from),
    year: () => yearText(day),
  };

  return (
    <>
      <Pager
        unit={unit}
        title={title ?? nameOf[unit]()}
        hasPrevious={period.from > range.from}
        hasNext={period.to < range.to}
        onStep={(step) => show(shiftPeriods(unit, day, step))}
        onTitlePress={() => setIsJumping(true)}
      />
      {isJumping && (
        <PeriodSheet
          unit={unit === "year" ? "year" : "month"}
          day={day}
          range={range}
          onChange={show}
          onClose={() => setIsJumping(false)}
        />
      )}
    </>
  );
}
