import { StyleSheet, View } from "react-native";
import { useAppearance, usePageWidths } from "../../context/appearance";
import { useDateFormats } from "../../context/journal";
import { radius, space } from "../../design";
import { averageText, percentText } from "../../domain/figures";
import { counted } from "../../domain/text";
import { useMonthSummaries } from "../../hooks/calendar/useMonthSummaries";
import { Card, Text } from "../ui";
import { DailiesBar, EventDot, MarksLegend, PhotoDot } from "./marks";
import { MonthCells } from "./MonthCells";

const [GAP, PADDING] = [6, 8];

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
      <View style={styles.head}>
        <Text variant="label" style={styles.name}>
          {formats.monthShort(month.from)}
        </Text>
        {photos > 0 && <Figure mark={<PhotoDot ink={ink} />} text={photos} />}
        {events > 0 && <Figure mark={<EventDot ink={ink} />} text={events} />}
      </View>
      <MonthCells month={month} ratings={ratings} width={width - 2 * (PADDING + 1)} />
      {consistency !== null && (
        <Figure
          mark={<DailiesBar ink={ink} share={consistency / 100} width={width * 0.45} />}
          text={percentText(consistency)}
        />
      )}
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

const styles = StyleSheet.create({
  months: { flexDirection: "row", flexWrap: "wrap", gap: GAP },
  month: { borderRadius: radius.md, gap: space.xs, padding: PADDING },
  head: { columnGap: space.xs, flexDirection: "row", flexWrap: "wrap" },
  name: { flexGrow: 1 },
  figure: {
    alignItems: "center",
    columnGap: 2,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    alignContent: "center",
  },
});
