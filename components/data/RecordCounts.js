import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { space } from "../../design";
import { RECORD_NOUNS } from "../../domain/formats/preview";
import { counted, withThousands } from "../../domain/text";
import { Text } from "../ui";

/** What a journal holds besides its days, which stand above it as the large figure. */
export function RecordCounts({ counts }) {
  const minWidth = useIsCrowded() ? "50%" : "33.3%";
  const shown = Object.entries(RECORD_NOUNS).filter(
    ([list]) => list !== "entries" && counts[list] > 0,
  );
  if (shown.length === 0) return null;

  return (
    <View style={styles.grid}>
      {shown.map(([list, noun]) => (
        <View
          key={list}
          accessible
          role="group"
          aria-label={counted(counts[list], noun)}
          style={[styles.count, { minWidth }]}
        >
          <Text variant="section">{withThousands(counts[list])}</Text>
          <Text variant="caption" tone="muted">
            {counts[list] === 1 ? noun : `${noun}s`}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md },
  count: { paddingRight: space.lg },
});
