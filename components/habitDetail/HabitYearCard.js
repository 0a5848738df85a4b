import { useState } from "react";
import { useToday } from "../../context/journal";
import { partsOf, toDay } from "../../domain/days";
import { tallyOf } from "../../domain/habits/tally";
import { tallyText } from "../../domain/habits/words";
import { dayBeside, yearOf } from "../../domain/periods";
import { YearHeatmap } from "../charts";
import { useHabitCells } from "../habits";
import { Card, Heading, Pager } from "../ui";

export function HabitYearCard({ history }) {
  const today = toDay(useToday());
  const [shownDay, setShownDay] = useState(today);
  const year = yearOf(shownDay);
  const title = String(partsOf(shownDay).year);
  const summary = tallyText(tallyOf([history], year));
  const cells = useHabitCells(history);

  return (
    <Card>
      <Heading title="History" aside={summary} />
      <Pager
        unit="year"
        title={title}
        hasPrevious={year.from > history.from}
        hasNext={year.to < today}
        onStep={(step) => setShownDay(dayBeside(year, step))}
      />
      <YearHeatmap year={year} label={`${history.habit.name} in ${title}: ${summary}`} {...cells} />
    </Card>
  );
}
