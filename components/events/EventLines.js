import { StyleSheet, View } from "react-native";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { briefTextOn } from "../../domain/events/words";
import { Icon, Text } from "../ui";
import { CATEGORY_LOOKS } from "./categories";

const MOST_LINES = 5;

/** A line may break only beside a dot. */
const unbroken = (text) => text.replaceAll(" ", "\u00a0").replaceAll("·\u00a0", "· ");

/** A day's events in small, a line each, inside something that opens the day. */
export function EventLines({ occurrences, day }) {
  const formats = useDateFormats();
  return (
    <View style={styles.lines}>
      {occurrences.slice(0, MOST_LINES).map((occurrence, index) => (
        <View key={index} style={styles.line}>
          <Icon glyph={CATEGORY_LOOKS[occurrence.event.category].icon} size={16} tone="second" />
          <Text variant="label" tone="second" numberOfLines={2} style={styles.words}>
            {occurrence.event.title}
            <Text variant="caption" tone="muted">
              {` · ${unbroken(briefTextOn(occurrence, day, formats))}`}
            </Text>
          </Text>
        </View>
      ))}
      {occurrences.length > MOST_LINES && (
        <Text variant="caption" tone="muted">
          and {occurrences.length - MOST_LINES} more
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flexShrink: 1, gap: space.xs },
  line: { alignItems: "center", flexDirection: "row", gap: space.sm },
  words: { flexShrink: 1 },
});
