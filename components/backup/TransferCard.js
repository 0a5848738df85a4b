import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { StyleSheet, View } from "react-native";
import { tryBackupNow } from "../../actions/backup";
import { space } from "../../design";
import { OFFLINE } from "../../domain/backup/words";
import { useIsOnline } from "../../hooks/backup/useIsOnline";
import { usePerform } from "../../hooks/usePerform";
import { Button, Card, Icon, Meter, Text } from "../ui";

const RETRYING = "Dayhue will try again by itself.";

/** Photos on their way up or down. `troubles` are sentences. `status` gives way to any wait. */
export function TransferCard({ title, share, isFinished, hasFailed, status, troubles }) {
  const perform = usePerform();
  const isOffline = !useIsOnline() && !isFinished;
  const canRetry = hasFailed && !isOffline;

  return (
    <Card>
      <Text variant="title" role="heading" aria-level={2} tabular>
        {title}
      </Text>
      <Meter label={title} share={share} />
      {troubles.map((trouble) => (
        <View key={trouble} style={styles.trouble}>
          <View style={styles.mark}>
            <Icon glyph={CloudAlert} size={18} tone="danger" />
          </View>
          <Text style={styles.words}>{trouble}</Text>
        </View>
      ))}
      <Text tone="second" aria-live="polite">
        {(isOffline && OFFLINE) || (canRetry && RETRYING) || status}
      </Text>
      {canRetry && <Button kind="second" title="Try now" onPress={() => perform(tryBackupNow)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  trouble: { flexDirection: "row", gap: space.sm },
  mark: { paddingTop: 2 },
  words: { flex: 1 },
});
