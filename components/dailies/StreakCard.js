import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { usePageWidths } from "../../context/appearance";
import { useToday } from "../../context/journal";
import { toDay } from "../../domain/days";
import { standingOn } from "../../domain/habits/day";
import { streakOf } from "../../domain/habits/streak";
import { recentDaysTo } from "../../domain/habits/tally";
import { scheduleText, spokenStandings, streakText } from "../../domain/habits/words";
import { daysIn } from "../../domain/periods";
import { openHabit } from "../../hooks/navigation";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { HabitLabel } from "../habits";
import { Card, Text } from "../ui";
import { Strip } from "./Strip";

export const StreakCard = memo(function StreakCard({ history }) {
  const { habit } = history;
  const today = toDay(useToday());
  const { cardWidth } = usePageWidths();
  const schedule = scheduleText(habit, useCalendarWords());
  const streak = streakOf(history);
  const standings = daysIn(recentDaysTo(today)).map((day) => standingOn(history, day));

  return (
    <Card
      label={`${habit.name}, ${schedule}, ${streakText(streak)}. ${spokenStandings(standings)}`}
      onPress={() => openHabit(habit.id)}
    >
      <HabitLabel habit={habit} detail={schedule}>
        <View style={styles.streak}>
          <Text variant="section">{streak}</Text>
          <Text variant="caption" tone="muted" style={styles.unit}>
            {" in a row"}
          </Text>
        </View>
      </HabitLabel>
      <Strip standings={standings} color={habit.color} width={cardWidth} />
    </Card>
  );
});

const styles = StyleSheet.create({
  streak: { alignItems: "flex-end" },
  // In large text it takes two lines, and leaves the name its room.
  unit: { maxWidth: 52, textAlign: "right" },
});
