import { StyleSheet, View } from "react-native";
import { useDateFormats, useToday } from "../../context/journal";
import { space } from "../../design";
import { openDay } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { habitNotesQuery } from "../../storage/habitNotes";
import { MoodBadge } from "../mood";
import { Card, Heading, Rows, Text, Touchable } from "../ui";

export function HabitNotes({ habitId }) {
  const formats = useDateFormats();
  const today = useToday();
  const notes = useLiveQuery(habitNotesQuery(habitId));
  if (!notes) return null;

  return (
    <>
      <Heading spaced title="Notes from its days" />
      {notes.length === 0 ? (
        <Card>
          <Text tone="second">What you write on a day that you check in will appear here.</Text>
        </Card>
      ) : (
        <Rows>
          {notes.map(({ date, rating, preview }) => (
            <Touchable key={date} onPress={() => openDay(date)} style={styles.note}>
              <MoodBadge rating={rating} />
              <View style={styles.words}>
                <Text variant="strong">{formats.nearby(date, today)}</Text>
                <Text tone="second" numberOfLines={2}>
                  {preview}
                </Text>
              </View>
            </Touchable>
          ))}
        </Rows>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: "flex-start", flexDirection: "row", gap: space.md, paddingVertical: 14 },
  words: { flex: 1 },
});
