import ChevronRight from "lucide-react-native/icons/chevron-right";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import { StyleSheet, View } from "react-native";
import { moodOf } from "../../constants/moods";
import { useDateFormats } from "../../context/journal";
import { space } from "../../design";
import { toDate } from "../../domain/days";
import { averageText } from "../../domain/figures";
import { pointText } from "../../domain/stats/words";
import { counted, dotted } from "../../domain/text";
import { openDay } from "../../hooks/navigation";
import { MoodBadge } from "../mood";
import { Text, TextButton } from "../ui";

/** Names the point under the finger, and leads into it. `marked` is `{ name, days }` within it. */
export function TrendReadout({ point, grain, marked, onZoom }) {
  const title = pointText(grain, point, useDateFormats());
  const isDay = grain === "day";
  const details = isDay
    ? [moodOf(point.average).word, marked && `${marked.days ? "with" : "without"} ${marked.name}`]
    : [counted(point.days, "day"), marked && `${marked.name} ${counted(marked.days, "time")}`];

  return (
    <View style={styles.readout}>
      <View aria-live="polite" style={styles.point}>
        <MoodBadge
          rating={point.average}
          text={isDay ? point.average : averageText(point.average)}
          size={36}
        />
        <View style={styles.words}>
          <Text variant="strong">{title}</Text>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {dotted(details)}
          </Text>
        </View>
      </View>
      {isDay ? (
        <TextButton
          title="Open day"
          icon={ChevronRight}
          onPress={() => openDay(toDate(point.from))}
        />
      ) : (
        <TextButton title="Zoom in" icon={ZoomIn} onPress={() => onZoom(grain, point.from)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: {
    alignItems: "center",
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.xs,
    justifyContent: "flex-end",
  },
  point: { alignItems: "center", flexBasis: "66%", flexDirection: "row", flexGrow: 1, gap: 10 },
  words: { flex: 1 },
});
