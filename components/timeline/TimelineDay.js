import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useDateFormats, useToday } from "../../context/journal";
import { space } from "../../design";
import { dailiesText } from "../../domain/calendar/dayMarks";
import { toDay } from "../../domain/days";
import { progressOn } from "../../domain/habits/tally";
import { isWithin, monthOf, rangeOfDate } from "../../domain/periods";
import { useHabitHistories } from "../../hooks/habits/useHabitHistories";
import { useOccurrences } from "../../hooks/events/useOccurrences";
import { Card, Text } from "../ui";
import { DayCard } from "./DayCard";

/** A day's card, under its month's name if `dayAbove`, or else today, is in another month. */
export const TimelineDay = memo(function TimelineDay({ date, dayAbove, preview }) {
  const formats = useDateFormats();
  const today = toDay(useToday());
  const day = toDay(date);
  const occurrences = useOccurrences(rangeOfDate(date))?.get(day);
  const dailies = progressOn(useHabitHistories() ?? [], day);
  return (
    <View style={styles.day}>
      {!isWithin(monthOf(day), dayAbove ?? today) && (
        <Text variant="eyebrow" tone="muted" role="heading" aria-level={2} style={styles.month}>
          {formats.monthAndYear(day)}
        </Text>
      )}
      {preview ? (
        <DayCard preview={preview} occurrences={occurrences} aside={dailiesText(dailies)} />
      ) : (
        <Card style={styles.unread} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { gap: space.md, paddingBottom: space.md },
  unread: { height: 140 },
  month: { marginTop: space.md },
});
