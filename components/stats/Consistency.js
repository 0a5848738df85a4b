import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { percentText } from "../../domain/figures";
import { tallyOf } from "../../domain/habits/tally";
import { tallyText } from "../../domain/habits/words";
import { withThousands } from "../../domain/text";
import { openHabit } from "../../hooks/navigation";
import { BarRow } from "../charts";
import { Card, Heading, Text } from "../ui";
import { ShortList } from "./ShortList";

/** How much of what was due got done in the period, in all and habit by habit. */
export function Consistency({ period: { range, histories } }) {
  const overall = tallyOf(histories, range);
  const rows = histories
    .filter(({ from }) => from <= range.to)
    .map((history) => ({ habit: history.habit, tally: tallyOf([history], range) }))
    .filter(({ habit, tally }) => tally.due > 0 || !habit.archived);
  if (rows.length === 0) return null;

  return (
    <>
      <Heading spaced title="Habit consistency" />
      <Card style={styles.card}>
        <View
          accessible
          role="group"
          aria-label={spoken("Overall", overall)}
          style={styles.overall}
        >
          <Text variant="title" tabular>
            {percentText(overall.consistency)}
          </Text>
          <Text variant="label" tone="second">
            {tallyText(overall)}
          </Text>
        </View>
        <ShortList items={rows} first={5} style={styles.rows}>
          {({ habit, tally }) => (
            <BarRow
              key={habit.id}
              label={spoken(habit.name, tally)}
              title={habit.name}
              detail={
                tally.due > 0
                  ? `${withThousands(tally.done)} of ${withThousands(tally.due)}`
                  : "Not due"
              }
              share={tally.consistency / 100}
              color={habit.color}
              figure={percentText(tally.consistency)}
              onPress={() => openHabit(habit.id)}
            />
          )}
        </ShortList>
      </Card>
    </>
  );
}

const spoken = (name, tally) =>
  `${name}, ${tally.due > 0 ? `${percentText(tally.consistency)}, ` : ""}${tallyText(tally)}`;

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  overall: { alignItems: "baseline", columnGap: space.md, flexDirection: "row", flexWrap: "wrap" },
  rows: { gap: space.xs },
});
