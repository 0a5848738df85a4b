import { StyleSheet, View } from "react-native";
import { MOODS } from "../../constants/moods";
import { OTHER_APPS } from "../../constants/otherApps";
import { useDateFormats } from "../../context/journal";
import { radius } from "../../design";
import { RECORD_NOUNS } from "../../domain/formats/preview";
import { counted } from "../../domain/text";
import { RecordCounts } from "../data";
import { Button, Card, Text } from "../ui";
import { ImportedHabits } from "./ImportedHabits";
import { MoodScale } from "./MoodScale";
import { OutcomeRows } from "./OutcomeRows";

export function RestorePreview({ fileName, offer, isBusy, onChoose, onRateMood }) {
  const { source, records, contents, outcome, imported } = offer;
  const { counts, firstDate, lastDate, ratingCounts } = contents;
  const formats = useDateFormats();
  const ends = [...new Set([firstDate, lastDate])].filter(Boolean).map(formats.shortWithYear);
  const lead = counts.habits > 0 && imported?.scale.moods.length === 0 ? "habits" : "entries";
  const isAllNew = Object.keys(counts).every((list) => outcome.added[list] === counts[list]);

  return (
    <>
      <Card>
        <View>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {imported ? `${OTHER_APPS[source].name} · ${fileName}` : fileName}
          </Text>
          <Text variant="display">{counted(counts[lead], RECORD_NOUNS[lead])}</Text>
          {firstDate && <Text tone="second">{ends.join(" – ")}</Text>}
        </View>
        {ratingCounts.some(Boolean) && <MoodBand ratingCounts={ratingCounts} />}
        <RecordCounts counts={{ ...counts, [lead]: 0 }} />
      </Card>
      {imported && (
        <>
          <MoodScale moods={imported.scale.moods} disabled={isBusy} onRate={onRateMood} />
          <ImportedHabits habits={records.habits} changes={imported.habitChanges} />
        </>
      )}
      <OutcomeRows
        title={imported ? "If you import it" : "If you restore it"}
        outcome={outcome}
        remarks={imported?.remarks}
        isAllNew={isAllNew}
      />
      {outcome.hasChanges && <Button kind="quiet" title="Choose another file" onPress={onChoose} />}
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
