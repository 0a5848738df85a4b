import { useState } from "react";
import { useToday } from "../../context/journal";
import { toDay, yearText } from "../../domain/days";
import { tallyOf } from "../../domain/habits/tally";
import { tallyText } from "../../domain/habits/words";
import { yearOf } from "../../domain/periods";
import { YearHeatmap } from "../charts";
import { useHabitCells } from "../habits";
import { Card, Heading, PeriodPager } from "../ui";

export function HabitYearCard({ history }) {
  const today = toDay(useToday());
  const [shownDay, setShownDay] = useState(today);
  const year = yearOf(shownDay);
  const title = yearText(shownDay);
  const summary = tallyText(tallyOf([history], year));
  const cells = useHabitCells(history);

  return (
    <Card>
      <Heading title="History" aside={summary} />
      <PeriodPager
        unit="year"
        day={shownDay}
        range={{ from: history.from, to: today }}
        onChange={setShownDay}
      />
      <YearHeatmap year={year} label={`${history.habit.name} in ${title}: ${summary}`} {...cells} />
    </Card>
  );
}
