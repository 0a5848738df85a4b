import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet } from "react-native";
import { TARGET, space } from "../../design";
import { percentText } from "../../domain/figures";
import { tallyOf } from "../../domain/habits/tally";
import { tallyText } from "../../domain/habits/words";
import { spokenTally } from "../../domain/stats/words";
import { openHabit } from "../../hooks/navigation";
import { Card, Heading, Icon, Text, Touchable } from "../ui";
import { ShortList } from "./ShortList";
import { TallyRow } from "./TallyRow";
import { useDueDays } from "./useDueDays";

/** How much of what was due got done in the period, in all and habit by habit. */
export function Consistency({ period: { range, histories } }) {
  const dueDays = useDueDays(histories, range);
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
        {overall.due > 0 && (
          <Touchable
            label={spokenTally("Overall", overall)}
            onPress={dueDays.open}
            style={styles.overall}
          >
            <Text variant="title" tabular>
              {percentText(overall.consistency)}
            </Text>
            <Text variant="label" tone="second" style={styles.basis}>
              {tallyText(overall)}
            </Text>
            <Icon glyph={ChevronRight} size={16} tone="muted" />
          </Touchable>
        )}
        <ShortList items={rows} first={5} style={styles.rows}>
          {({ habit, tally }) => (
            <TallyRow
              key={habit.id}
              title={habit.name}
              tally={tally}
              color={habit.color}
              onPress={() => openHabit(habit.id)}
            />
          )}
        </ShortList>
      </Card>
      {dueDays.sheet}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingVertical: space.md },
  overall: { alignItems: "center", flexDirection: "row", gap: space.md, minHeight: TARGET },
  basis: { flex: 1 },
  rows: { gap: space.xs },
});
