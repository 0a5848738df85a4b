import { StyleSheet, View } from "react-native";
import { useDateFormats, useSetting } from "../../context/journal";
import { daysIn, isWithin, periodsIn, weekdaysFrom } from "../../domain/periods";
import { Text } from "./Text";

/** A month's range in weeks, under the weekdays' initials. `renderDay` takes a day number. */
export function MonthGrid({ month, gap = 6, renderDay }) {
  const formats = useDateFormats();
  const weekStart = useSetting("weekStart");
  return (
    <View style={{ gap }}>
      <View aria-hidden style={[styles.week, { gap }]}>
        {weekdaysFrom(weekStart).map((weekday) => (
          <Text key={weekday} variant="caption" tone="muted" centered style={styles.cell}>
            {formats.weekday(weekday, "narrow")}
          </Text>
        ))}
      </View>
      {periodsIn("week", month, weekStart).map((week, row) => (
        <View key={row} style={[styles.week, { gap }]}>
          {daysIn(week).map((day, column) => (
            <View key={column} style={styles.cell}>
              {isWithin(month, day) && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: "row" }, cell: { flex: 1 } });
