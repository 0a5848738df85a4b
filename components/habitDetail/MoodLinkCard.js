import { StyleSheet, View } from "react-native";
import { TARGET } from "../../design";
import { moodLinkOf } from "../../domain/habits/moodLink";
import { stillNeededText } from "../../domain/habits/words";
import { openDays } from "../../hooks/navigation";
import { useRatings } from "../../hooks/useRatings";
import { MoodBarRow } from "../mood";
import { Card, Heading, Text } from "../ui";

export function MoodLinkCard({ history }) {
  const ratings = useRatings();
  const link = ratings && moodLinkOf(history, ratings);
  const open = (habitSide) => () => openDays({ habitId: history.habit.id, habitSide, rated: 1 });

  return (
    <Card>
      <Heading title={`Mood and ${history.habit.name}`} />
      {link?.isReady === false ? (
        <Text tone="second">{stillNeededText(link)}</Text>
      ) : (
        <View style={styles.sides}>
          {link && <MoodBarRow title="Done" {...link.done} onPress={open("done")} />}
          {link && <MoodBarRow title="Not done" {...link.notDone} onPress={open("notDone")} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ sides: { minHeight: 2 * TARGET } });
