import { useMemo, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { usePageWidths } from "../../context/appearance";
import { useDateFormats, useSetting, useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { nearestIn, overlapOf, periodsIn, weekdaysFrom } from "../../domain/periods";
import { AxisLabel } from "./AxisLabel";
import { DayCells } from "./DayCells";
import { DayReadout } from "./DayReadout";

const FRAME = { left: 1, top: 18, stepX: 14, stepY: 14, rows: 7 };
const HEIGHT = FRAME.top + FRAME.rows * FRAME.stepY;
const WEEKDAYS_WIDTH = 14;
const WEEKS_AHEAD = [2, 3, 1, 4];

/**
 * A `year`'s range with a column a week, for a card; it scrolls sideways. `colorOf(day)` gives a
 * colour or null and is best kept between renders, and `describe(day)` says what the day held.
 */
export function YearHeatmap({ year, label, colorOf, describe }) {
  const formats = useDateFormats();
  const weekStart = useSetting("weekStart");
  const today = toDay(useToday());
  const { cardWidth } = usePageWidths();
  const scroller = useRef(null);
  const [touchedDay, setTouchedDay] = useState(null);
  const day = nearestIn(year, touchedDay ?? today);

  const { from, to } = year;
  const columns = useMemo(() => weekColumnsOf({ from, to }, weekStart), [from, to, weekStart]);
  const columnOf = (someDay) => columns.findIndex((column) => someDay <= column.to);
  const months = periodsIn("month", year).map((month) => ({ ...month, at: columnOf(month.from) }));
  const inView = Math.floor((cardWidth - WEEKDAYS_WIDTH) / FRAME.stepX);
  const reveal = (someDay) =>
    scroller.current?.scrollTo({
      x: firstColumnFor(columnOf(someDay), inView, months) * FRAME.stepX,
      animated: false,
    });

  function stepTo(nextDay) {
    setTouchedDay(nextDay);
    reveal(nextDay);
  }

  return (
    <>
      <View style={styles.grid}>
        <Svg
          aria-hidden
          width={cardWidth - inView * FRAME.stepX}
          height={HEIGHT}
          style={styles.weekdays}
        >
          {weekdaysFrom(weekStart).map((weekday, row) => (
            <AxisLabel key={weekday} x={6} y={FRAME.top + row * FRAME.stepY + 9.5}>
              {formats.weekday(weekday, "narrow")}
            </AxisLabel>
          ))}
        </Svg>
        <ScrollView
          key={from}
          ref={scroller}
          horizontal
          tabIndex={0}
          onContentSizeChange={() => reveal(day)}
          showsHorizontalScrollIndicator={false}
        >
          <DayCells
            holdOnly
            label={label}
            columns={columns}
            frame={FRAME}
            colorOf={colorOf}
            pointedDay={day}
            onPoint={setTouchedDay}
          >
            {months.map((month) => (
              <AxisLabel
                key={month.from}
                x={FRAME.left + month.at * FRAME.stepX}
                y={11}
                anchor="start"
              >
                {formats.monthShort(month.from)}
              </AxisLabel>
            ))}
          </DayCells>
        </ScrollView>
      </View>
      <DayReadout day={day} range={year} detail={describe(day)} onPoint={stepTo} />
    </>
  );
}

/** Where to scroll to show `column` near the end, with no month's name cut by either edge. */
function firstColumnFor(column, inView, months) {
  const cutsName = (edge) => months.some(({ at }) => at === edge - 1);
  const firsts = WEEKS_AHEAD.map((weeks) => Math.max(0, column + 1 + weeks - inView));
  return firsts.find((first) => !cutsName(first) && !cutsName(first + inView)) ?? firsts[0];
}

const weekColumnsOf = (year, weekStart) =>
  periodsIn("week", year, weekStart).map((week) => {
    const days = overlapOf(week, year);
    return { ...days, firstRow: days.from - week.from };
  });

const styles = StyleSheet.create({ grid: { flexDirection: "row" }, weekdays: { flexShrink: 0 } });
