import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useIsCrowded } from "../../context/appearance";
import { space } from "../../design";
import { IconTile, Text } from "../ui";
import { glyphFor } from "./glyphs";

export const HabitTile = memo(function HabitTile({ habit, size }) {
  return <IconTile icon={glyphFor(habit.icon)} color={habit.color} size={size} />;
});

/** A habit's tile and name, over a line of `detail`. Children stand at the far end. */
export function HabitLabel({ habit, detail, lines, children }) {
  const isCrowded = useIsCrowded();
  return (
    <View style={styles.label}>
      {!isCrowded && <HabitTile habit={habit} />}
      <View style={styles.words}>
        <Text variant="card" numberOfLines={lines}>
          {habit.name}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { alignItems: "center", flexDirection: "row", gap: space.md },
  words: { flex: 1 },
});
