import { useState } from "react";
import { useDateFormats, useToday } from "../../context/journal";
import { FIRST_DATE, LAST_DATE, shiftDate } from "../../domain/days";
import { Pager } from "./Pager";
import { DateDialog } from "./pickers";

/** A date whose arrows step and whose title jumps, up to `latest`. */
export function DayPager({ date, latest = LAST_DATE, onChange }) {
  const title = useDateFormats().nearby(date, useToday(), "long");
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Pager
        unit="day"
        title={title}
        hasPrevious={date > FIRST_DATE}
        hasNext={date < latest}
        onStep={(step) => onChange(shiftDate(date, step))}
        onTitlePress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DateDialog
          title="Go to a day"
          value={date}
          latest={latest}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
