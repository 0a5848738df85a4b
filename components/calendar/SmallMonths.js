import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { moodOf } from "../../constants/moods";
import { useAppearance, usePageWidths } from "../../context/appearance";
import { useDateFormats, useSetting } from "../../context/journal";
import { radius, space } from "../../design";
import { averageText, percentText } from "../../domain/figures";
import { daysIn, weekOf } from "../../domain/periods";
import { counted } from "../../domain/text";
import { useMonthSummaries } from "../../hooks/useMonthSummaries";
import { roundedRect } from "../charts";
import { Card, Text } from "../ui";
import { DailiesBar, EventDot, MarksLegend, PhotoDot } from "./marks";

const [GAP, PADDING, CELL_GAP] = [6, 8, 2];

/** The year as twelve small months. `onOpen` gets the range of the one that is pressed. */
export function SmallMonths({ year, onOpen }) {
  const { columnWidth } = usePageWidths();
  const summaries = useMonthSummaries(year);
  const across = columnWidth > 500 ? 4 : 3;
  const width = Math.floor((columnWidth + GAP) / across - GAP);
  if (!summaries) return null;
  return (
    <>
      <View style={styles.months}>
        {summaries.map((summary, index) => (
          <SmallMonth key={index} {...summary} width={width} onOpen={onOpen} />
        ))}
      </View>
      <MarksLegend />
    </>
  );
}

function SmallMonth({
  month,
  ratings,
  ratedDays,
  average,
  photos,
  events,
  consistency,
  width,
  onOpen,
}) {
  const formats = useDateFormats();
  const ink = useAppearance().colors.muted;
  const spoken = [
    formats.monthAndYear(month.from),
    ratedDays > 0
      ? `average ${averageText(average)} over ${counted(ratedDays, "day")}`
      : "not rated",
    counted(photos, "photo"),
    counted(events, "event"),
    consistency !== null && `Dailies ${percentText(consistency)} done`,
  ];
  return (
    <Card
      label={spoken.filter(Boolean).join(", ")}
      onPress={() => onOpen(month)}
      style={[styles.month, { width }]}
    >
      <Text variant="label">{formats.monthShort(month.from)}</Text>
      <MonthCells month={month} ratings={ratings} width={width - 2 * (PADDING + 1)} />
      <View style={styles.figures}>
        {photos > 0 && <Figure mark={<PhotoDot ink={ink} />} text={photos} />}
        {events > 0 && <Figure mark={<EventDot ink={ink} />} text={events} />}
        {consistency !== null && (
          <Figure
            mark={<DailiesBar ink={ink} share={consistency / 100} width={9} />}
            text={percentText(consistency)}
          />
        )}
      </View>
    </Card>
  );
}

function Figure({ mark, text }) {
  return (
    <View style={styles.figure}>
      {mark}
      <Text variant="tab" tone="muted">
        {text}
      </Text>
    </View>
  );
}

/** One path a colour, since a view a day would be 365 of them. */
function MonthCells({ month, ratings, width }) {
  const { colors } = useAppearance();
  const corner = weekOf(month.from, useSetting("weekStart")).from;
  const step = (width + CELL_GAP) / 7;
  const cellAt = roundedRect(step - CELL_GAP, step - CELL_GAP, step / 4);
  const paths = {};
  for (const day of daysIn(month)) {
    const color = ratings.has(day) ? moodOf(ratings.get(day)).color : colors.well;
    const cell = cellAt(((day - corner) % 7) * step, Math.floor((day - corner) / 7) * step);
    paths[color] = (paths[color] ?? "") + cell;
  }
  return (
    <Svg aria-hidden width={width} height={6 * step - CELL_GAP}>
      {Object.entries(paths).map(([color, path]) => (
        <Path key={color} d={path} fill={color} />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  months: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  month: { borderRadius: radius.md, gap: space.xs, padding: PADDING },
  figures: { columnGap: 5, flexDirection: "row", flexWrap: "wrap" },
  figure: { alignItems: "center", flexDirection: "row", gap: 3 },
});
