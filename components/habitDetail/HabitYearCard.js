import { useCallback, useState } from "react";
import { useAppearance } from "../../context/appearance";
import { useToday } from "../../context/journal";
import { faded } from "../../design";
import { partsOf, toDay } from "../../domain/days";
import { lookOn, standingOn } from "../../domain/habits/day";
import { tallyOf } from "../../domain/habits/tally";
import { standingText, tallyText } from "../../domain/habits/words";
import { dayBeside, yearOf } from "../../domain/periods";
import { YearHeatmap } from "../charts";
import { Card, Heading, Pager } from "../ui";

export function HabitYearCard({ history }) {
  const { colors } = useAppearance();
  const today = toDay(useToday());
  const [shownDay, setShownDay] = useState(today);
  const year = yearOf(shownDay);
  const title = String(partsOf(shownDay).year);
  const summary = tallyText(tallyOf([history], year));

  const colorOf = useCallback(
    (day) => {
      const look = lookOn(history, day);
      if (look === "done") return history.habit.color;
      if (look === "partly") return faded(history.habit.color, 0.45);
      return faded(colors.edge, look === "missed" ? 0.5 : 0.12);
    },
    [history, colors],
  );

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
      <YearHeatmap
        year={year}
        label={`${history.habit.name} in ${title}: ${summary}`}
        colorOf={colorOf}
        describe={(day) => standingText(standingOn(history, day))}
      />
    </Card>
  );
}
