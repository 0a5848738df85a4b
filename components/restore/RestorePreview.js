import { StyleSheet, View } from "react-native";
import { MOODS } from "../../constants/moods";
import { useDateFormats } from "../../context/journal";
import { radius } from "../../design";
import { counted } from "../../domain/text";
import { RecordCounts } from "../data";
import { Card, Text } from "../ui";
import { OutcomeRows } from "./OutcomeRows";

export function RestorePreview({ fileName, offer: { contents, outcome } }) {
  const { counts, firstDate, lastDate, ratingCounts } = contents;
  const formats = useDateFormats();
  const ends = [...new Set([firstDate, lastDate])].filter(Boolean).map(formats.shortWithYear);

  return (
    <>
      <Card>
        <View>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {fileName}
          </Text>
          <Text variant="display">{counted(counts.entries, "day")}</Text>
          {firstDate && <Text tone="second">{ends.join(" – ")}</Text>}
        </View>
        {ratingCounts.some(Boolean) && <MoodBand ratingCounts={ratingCounts} />}
        <RecordCounts counts={{ ...counts, entries: 0 }} />
      </Card>
      <OutcomeRows title="If you restore it" outcome={outcome} />
    </>
  );
}

/** The file's days by colour, so that a person can tell their journal at a glance. */
function MoodBand({ ratingCounts }) {
  const moods = MOODS.map((mood, index) => ({ ...mood, days: ratingCounts[index] })).filter(
    ({ days }) => days > 0,
  );
  const spoken = moods.map(({ rating, days }) => `${counted(days, "day")} rated ${rating}`);
  return (
    <View accessible role="img" aria-label={spoken.join(", ")} style={styles.band}>
      {moods.map(({ rating, color, days }) => (
        <View key={rating} style={[styles.share, { backgroundColor: color, flexGrow: days }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { borderRadius: radius.sm, flexDirection: "row", gap: 2, height: 24, overflow: "hidden" },
  share: { flexBasis: 2 },
});
