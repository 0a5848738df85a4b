import { useState } from "react";
import { useDateFormats, useToday } from "../../context/journal";
import { partsOf, toDay } from "../../domain/days";
import { ALL_TIME, dayBeside, periodOf } from "../../domain/periods";
import { Page, PageHeader, Pager, Segments } from "../ui";
import { MonthView } from "./MonthView";
import { YearInPixels } from "./YearInPixels";

const VIEWS = [
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
];

export function CalendarPage() {
  const formats = useDateFormats();
  const today = toDay(useToday());
  const [view, setView] = useState("month");
  const [chosenDay, setChosenDay] = useState(null);
  const day = chosenDay ?? today;
  const period = periodOf(view, day);

  const header = (
    <>
      <PageHeader title="Calendar" />
      <Segments label="View" options={VIEWS} value={view} onChange={setView} />
    </>
  );

  return (
    <Page header={header}>
      <Pager
        unit={view}
        title={view === "month" ? formats.monthAndYear(day) : `${partsOf(day).year} in pixels`}
        hasPrevious={period.from > ALL_TIME.from}
        hasNext={period.to < ALL_TIME.to}
        onStep={(step) => setChosenDay(dayBeside(period, step))}
      />
      {view === "month" ? <MonthView month={period} /> : <YearInPixels year={period} />}
    </Page>
  );
}
