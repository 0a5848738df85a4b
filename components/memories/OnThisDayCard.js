import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { TARGET, space } from "../../design";
import { yearsAgoText } from "../../domain/memories";
import { openDay } from "../../hooks/navigation";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { memoriesQuery } from "../../storage/memories";
import { MoodBadge } from "../mood";
import { PhotoThumbnail } from "../photos";
import { Card, Text, TextButton, Touchable } from "../ui";

/** The latest earlier year with a note or a photo for the date. The others wait behind a button. */
export function OnThisDayCard({ date }) {
  const memories = useLiveQuery(memoriesQuery(date));
  const [showsAll, setShowsAll] = useState(false);
  if (!memories?.length) return null;

  return (
    <Card>
      <View style={styles.head}>
        <Text variant="eyebrow" tone="muted" role="heading" aria-level={2}>
          On this day
        </Text>
        {memories.length > 1 && (
          <TextButton
            title={showsAll ? "Show fewer" : `${memories.length - 1} more`}
            icon={showsAll ? ChevronUp : ChevronDown}
            aria-expanded={showsAll}
            onPress={() => setShowsAll(!showsAll)}
          />
        )}
      </View>
      {(showsAll ? memories : memories.slice(0, 1)).map((memory) => (
        <Memory key={memory.date} {...memory} title={yearsAgoText(memory.date, date)} />
      ))}
    </Card>
  );
}

function Memory({ title, date, rating, noteStart, photos }) {
  return (
    <View style={styles.memory}>
      <Touchable onPress={() => openDay(date)} style={styles.words}>
        <View style={styles.when}>
          {rating !== null && <MoodBadge rating={rating} size={24} />}
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
        </View>
        {noteStart !== "" && (
          <Text tone="second" numberOfLines={2}>
            {noteStart}
          </Text>
        )}
      </Touchable>
      {photos.length > 0 && <PhotoThumbnail photo={photos[0]} style={styles.photo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  memory: { flexDirection: "row", gap: space.md },
  words: { flex: 1, gap: space.xs, justifyContent: "center", minHeight: TARGET },
  when: { alignItems: "center", flexDirection: "row", gap: space.sm },
  title: { flexShrink: 1 },
  photo: { height: 72, width: 72 },
});
