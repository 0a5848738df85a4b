import { memo, useMemo, useState } from "react";
import { yearText } from "../../domain/days";
import { dayBeside, yearOf } from "../../domain/periods";
import { tagOrHabitOf } from "../../domain/stats/subjects";
import { useHabitHistories } from "../../hooks/habits/useHabitHistories";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { tagsQuery } from "../../storage/tags";
import { Card, Heading, Pager } from "../ui";
import { ChoiceButton } from "./ChoiceButton";
import { subjectOptionsOf } from "./subjectOptions";
import { HabitYear, METRICS, TagYear } from "./yearMetrics";

/** A heatmap of one of the years `from` one day `to` another. It follows the period's year. */
export const YourYear = memo(function YourYear({ from, to, periodDay }) {
  const histories = useHabitHistories();
  const tags = useLiveQuery(tagsQuery);
  const [chosen, setChosen] = useState("mood");
  const [stepped, setStepped] = useState(null);
  const firstDay = yearOf(stepped?.periodDay === periodDay ? stepped.day : periodDay).from;
  const year = useMemo(() => yearOf(firstDay), [firstDay]);

  const { tag, history } = tagOrHabitOf(chosen, { tags, histories });
  // A chosen tag or habit may since have been deleted.
  const metric = METRICS.find(({ value }) => value === chosen) ?? METRICS[0];

  const choice = (
    <ChoiceButton
      title="Colour the year by"
      options={[
        ...METRICS.map(({ Year, ...option }) => option),
        ...subjectOptionsOf(histories, tags),
      ]}
      value={tag || history ? chosen : metric.value}
      onChange={setChosen}
    />
  );

  return (
    <>
      <Heading spaced title="Your year" aside={choice} />
      <Card>
        <Pager
          unit="heatmap year"
          title={yearText(year.from)}
          hasPrevious={year.from > from}
          hasNext={year.to < to}
          onStep={(step) => setStepped({ periodDay, day: dayBeside(year, step) })}
        />
        {tag && <TagYear year={year} tag={tag} />}
        {history && <HabitYear year={year} history={history} />}
        {!tag && !history && <metric.Year year={year} />}
      </Card>
    </>
  );
});
