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
const WEEKDAYS = { width: 16, height: FRAME.top + FRAME.rows * FRAME.stepY };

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
  const xOf = (someDay) => columns.findIndex((column) => someDay <= column.to) * FRAME.stepX;
  const reveal = (someDay) =>
    scroller.current?.scrollTo({
      x: Math.max(0, xOf(someDay) + 3 * FRAME.stepX + WEEKDAYS.width - cardWidth),
      animated: false,
    });

  function stepTo(nextDay) {
    setTouchedDay(nextDay);
    reveal(nextDay);
  }

  return (
    <>
      <View style={styles.grid}>
        <Svg aria-hidden {...WEEKDAYS} style={styles.weekdays}>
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
            {periodsIn("month", year).map((month) => (
              <AxisLabel key={month.from} x={FRAME.left + xOf(month.from)} y={11} anchor="start">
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

const weekColumnsOf = (year, weekStart) =>
  periodsIn("week", year, weekStart).map((week) => {
    const days = overlapOf(week, year);
    return { ...days, firstRow: days.from - week.from };
  });

const styles = StyleSheet.create({ grid: { flexDirection: "row" }, weekdays: { flexShrink: 0 } });
