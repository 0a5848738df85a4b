import { StyleSheet, View } from "react-native";
import { TARGET } from "../../design";
import { moodLinkOf } from "../../domain/habits/moodLink";
import { ALL_TIME } from "../../domain/periods";
import { counted } from "../../domain/text";
import { openDays } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { ratingsQuery } from "../../storage/entries";
import { MoodBarRow } from "../mood";
import { Card, Heading, Text } from "../ui";

export function MoodLinkCard({ history }) {
  const ratings = useLiveQuery(ratingsQuery(ALL_TIME));
  const link = ratings && moodLinkOf(history, ratings);
  const open = (habitSide) => () => openDays({ habitId: history.habit.id, habitSide, rated: 1 });

  return (
    <Card>
      <Heading title={`Mood and ${history.habit.name}`} />
      {link?.isReady === false ? (
        <Text tone="second">{stillNeeded(link)}</Text>
      ) : (
        <View style={styles.sides}>
          {link && <MoodBarRow title="Done" {...link.done} onPress={open("done")} />}
          {link && <MoodBarRow title="Not done" {...link.notDone} onPress={open("notDone")} />}
        </View>
      )}
    </Card>
  );
}

function stillNeeded({ done, notDone }) {
  const needs = [
    done.daysNeeded > 0 && `${counted(done.daysNeeded, "more rated day")} with it done`,
    notDone.daysNeeded > 0 && `${counted(notDone.daysNeeded, "more rated day")} without it`,
  ];
  return `A fair comparison needs ${needs.filter(Boolean).join(", and ")}.`;
}

const styles = StyleSheet.create({ sides: { minHeight: 2 * TARGET } });
