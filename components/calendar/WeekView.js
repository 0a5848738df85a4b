import { StyleSheet, View } from "react-native";
import { useToday } from "../../context/journal";
import { toDate } from "../../domain/days";
import { daysIn } from "../../domain/periods";
import { useDayMarks } from "../../hooks/calendar/useDayMarks";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { dayPreviewsQuery } from "../../storage/dayPreviews";
import { WeekRow } from "./WeekRow";

export function WeekView({ week }) {
  const today = useToday();
  const dates = daysIn(week).map(toDate);
  const previews = useLiveQuery(dayPreviewsQuery(dates));
  const marksOn = useDayMarks(week);
  return (
    <View style={styles.days}>
      {dates.map((date, index) => (
        <WeekRow
          key={index}
          date={date}
          isToday={date === today}
          marks={previews && marksOn?.(week.from + index)}
          preview={previews?.get(date)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ days: { gap: 6 } });
