import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { Card, Meter, Text, TextButton } from "../ui";

/** The `progress` of long work. Cancel is at the top, clear of a double tap on what began it. */
export function ProgressCard({ progress: { stage, share }, onCancel }) {
  return (
    <Card>
      <View style={styles.top}>
        <Text variant="strong" style={styles.stage}>
          {stage}…
        </Text>
        <TextButton title="Cancel" onPress={onCancel} />
      </View>
      <Meter label={stage} share={share} />
      <Text variant="caption" tone="muted">
        Keep Dayhue open until it is done.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: "center", flexDirection: "row", gap: space.md },
  stage: { flex: 1 },
});
