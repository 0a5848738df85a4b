import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { useToday } from "../../context/journal";
import { space } from "../../design";
import { percentText } from "../../domain/figures";
import { bestStreakOf, streakOf } from "../../domain/habits/streak";
import { tallyOf } from "../../domain/habits/tally";
import { scheduleText, streakText, tallyText } from "../../domain/habits/words";
import { useCalendarWords } from "../../hooks/useCalendarWords";
import { HabitTile } from "../habits";
import { Card, Text } from "../ui";

export function HabitOverview({ history }) {
  const { habit } = history;
  const isCrowded = useIsCrowded();
  const calendar = useCalendarWords();
  const since = calendar.formats.nearby(history.from, useToday(), "short");
  const tally = tallyOf([history]);
  const [streak, best] = [streakOf(history), bestStreakOf(history)];

  return (
    <>
      <View style={styles.identity}>
        {!isCrowded && <HabitTile habit={habit} size={52} />}
        <View style={styles.words}>
          <Text variant="title" role="heading" aria-level={1}>
            {habit.name}
          </Text>
          <Text tone="second">
            {habit.archived && "Archived · "}
            {scheduleText(habit, calendar)} · started {since}
          </Text>
        </View>
      </View>
      <View style={styles.figures}>
        <Figure
          figure={percentText(tally.consistency)}
          name="Consistency"
          spoken={`Consistency ${percentText(tally.consistency)}, ${tallyText(tally)}`}
        />
        <Figure figure={streak} name="In a row" spoken={streakText(streak)} />
        <Figure figure={best} name="Best" spoken={`Best: ${streakText(best)}`} />
      </View>
    </>
  );
}

function Figure({ figure, name, spoken }) {
  return (
    <Card accessible role="group" aria-label={spoken} style={styles.figure}>
      <Text variant="title">{figure}</Text>
      <Text variant="caption" tone="muted">
        {name}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: "center", flexDirection: "row", gap: space.md },
  words: { flex: 1 },
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  figure: {
    flexGrow: 1,
    gap: 0,
    minWidth: "28%",
    paddingHorizontal: 14,
    paddingVertical: space.md,
  },
});
