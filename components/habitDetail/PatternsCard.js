import { useState } from "react";
import { useToday } from "../../context/journal";
import { yearText } from "../../domain/days";
import { percentText } from "../../domain/figures";
import { tallyByMonth, tallyByWeekday, tallyByYear } from "../../domain/habits/patterns";
import { tallyOf } from "../../domain/habits/tally";
import { tallyText } from "../../domain/habits/words";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { ColumnChart } from "../charts";
import { Card, Segments, Text } from "../ui";

const CUTS = [
  { value: "weekday", label: "Weekday" },
  { value: "month", label: "Month" },
  { value: "year", label: "Year" },
];
const MOST_COLUMNS = 12;

/** Consistency by weekday, month or year. Pressing a bar gives the days behind its figure. */
export function PatternsCard({ history }) {
  const [cut, setCut] = useState("weekday");
  const [chosenKey, setChosenKey] = useState(null);
  const groups = groupsOf(history, cut, useToday(), useCalendarWords()).slice(-MOST_COLUMNS);
  const chosen = groups.find(({ title }) => title === chosenKey) ?? {
    title: "In all",
    ...tallyOf([history]),
  };

  const columns = groups.map((group) => ({
    key: group.title,
    share: group.consistency / 100,
    color: history.habit.color,
    figure: groups.length > 7 ? (group.consistency ?? "–") : percentText(group.consistency),
    name: group.name,
    spoken: sentenceOf(group),
  }));

  return (
    <Card>
      <Segments label="Consistency by" options={CUTS} value={cut} onChange={setCut} />
      <ColumnChart
        label={`Consistency by ${cut}`}
        columns={columns}
        chosenKey={chosenKey}
        onPress={({ key }) => setChosenKey(key === chosenKey ? null : key)}
      />
      <Text variant="label" tone="second" centered aria-live="polite">
        {sentenceOf(chosen)}
      </Text>
    </Card>
  );
}

const sentenceOf = (group) =>
  `${group.title}: ${tallyText(group)}${group.due > 0 ? `, ${percentText(group.consistency)}` : ""}`;

function groupsOf(history, cut, today, { formats, weekStart }) {
  if (cut === "weekday") {
    return tallyByWeekday(history, weekStart).map((tally) => ({
      ...tally,
      title: formats.weekday(tally.weekday),
      name: formats.weekday(tally.weekday, "narrow"),
    }));
  }
  if (cut === "month") {
    return tallyByMonth(history, today).map((tally) => ({
      ...tally,
      title: formats.monthAndYear(tally.period.from),
      name: formats.monthInitial(tally.period.from),
    }));
  }
  return tallyByYear(history, today).map((tally, _, years) => {
    const title = yearText(tally.period.from);
    return { ...tally, title, name: years.length > 7 ? `’${title.slice(2)}` : title };
  });
}
