import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { nearestIn } from "../../domain/periods";
import { nearestRated, ratedBeside } from "../../domain/stats/trend";
import { trendText } from "../../domain/stats/words";
import { useTrend } from "../../hooks/stats/useTrend";
import { MoodPlot } from "../charts";
import { Card, RoundButton, Segments } from "../ui";
import { ChoiceButton } from "./ChoiceButton";
import { subjectOptionsOf } from "./subjectOptions";
import { TrendReadout } from "./TrendReadout";

const NO_MARKS = { value: "none", title: "Nothing" };

/** Draws nothing for a period with no ratings, but keeps its choices for the next. */
export function TrendCard({ period, onZoom }) {
  const trend = useTrend(period);
  const { grains, grain, marks } = trend;
  // A year can begin long before the journal does, and Month must not then show an empty January.
  const zoom = (unit, day) => onZoom(unit, nearestIn(period.span, day));
  if (period.mood.days === 0) return null;

  return (
    <Card style={styles.card}>
      <PointedTrend trend={trend} onZoom={zoom}>
        <ChoiceButton
          title="Mark days with"
          words={marks ? `Marked: ${marks.name}` : "Mark days"}
          options={[NO_MARKS, ...subjectOptionsOf(period.histories, trend.tags)]}
          value={marks ? marks.id : NO_MARKS.value}
          onChange={trend.mark}
        />
      </PointedTrend>
      {grains.length > 1 && (
        <View style={styles.grains}>
          <Segments
            choice
            label="Points of the trend"
            options={grains.map((value) => ({ value, label: `By ${value}` }))}
            value={grain}
            onChange={trend.setGrain}
          />
        </View>
      )}
    </Card>
  );
}

/** All that a drag redraws. Children stand beside the two buttons that do what a drag does. */
function PointedTrend({ trend: { points, ticks, marks, grain }, onZoom, children }) {
  const formats = useDateFormats();
  const [touchedKey, setTouchedKey] = useState(null);
  const keyOf = ({ from }) => `${grain} ${from}`;
  const touched = points.findIndex((point) => keyOf(point) === touchedKey);
  const index = nearestRated(points, touched < 0 ? points.length : touched);
  const pointAt = (position) => setTouchedKey(keyOf(points[nearestRated(points, position)]));
  const label = useMemo(() => trendText(points, grain, formats), [points, grain, formats]);

  function stepButton(step, icon, word) {
    const beside = ratedBeside(points, index, step);
    return (
      <RoundButton
        bare
        icon={icon}
        tone="second"
        label={`${word} point`}
        disabled={beside < 0}
        onPress={() => pointAt(beside)}
      />
    );
  }

  return (
    <>
      <TrendReadout
        point={points[index]}
        grain={grain}
        marked={marks && { name: marks.name, days: marks.counts[index] }}
        onZoom={onZoom}
      />
      <MoodPlot
        label={label}
        points={points}
        ticks={ticks}
        marks={marks}
        pointedIndex={index}
        onPoint={pointAt}
      />
      <View style={styles.foot}>
        <View style={styles.choice}>{children}</View>
        {stepButton(-1, ChevronLeft, "Earlier")}
        {stepButton(1, ChevronRight, "Later")}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingBottom: space.xs },
  foot: {
    alignItems: "center",
    flexDirection: "row",
    marginRight: -space.md,
    marginTop: -space.sm,
  },
  choice: { alignItems: "flex-start", flex: 1 },
  grains: { marginBottom: space.md, marginTop: -space.xs },
});
