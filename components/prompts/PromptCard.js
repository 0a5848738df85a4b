import Shuffle from "lucide-react-native/icons/shuffle";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../design";
import { promptOfDay } from "../../domain/notes/prompts";
import { openEditor } from "../../hooks/navigation";
import { Card, RoundButton, Text, Touchable } from "../ui";

/** The day's prompt. Pressing it opens the editor with the prompt in the note. */
export function PromptCard({ date }) {
  const [shuffles, setShuffles] = useState({});
  const prompt = promptOfDay(date, shuffles[date]);
  const shuffle = () => setShuffles({ ...shuffles, [date]: (shuffles[date] ?? 0) + 1 });

  return (
    <Card style={styles.card}>
      <Touchable
        label={`Prompt: ${prompt.text}`}
        onPress={() => openEditor(date, { promptId: prompt.id })}
        style={styles.prompt}
      >
        <Text variant="eyebrow" tone="muted">
          Prompt
        </Text>
        <Text aria-live="polite">{prompt.text}</Text>
      </Touchable>
      <RoundButton bare icon={Shuffle} label="Shuffle prompt" onPress={shuffle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: 0, padding: 0, paddingRight: space.xs },
  prompt: { flex: 1, gap: space.xs, padding: space.base, paddingRight: 0 },
});
