import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAppearance, usePageWidths } from "../../context/appearance";
import { radius, space } from "../../design";
import { useNoteTools } from "../../hooks/notes/useNoteTools";
import { PromptButton } from "../prompts";
import { Card } from "../ui";
import { FormatBar } from "./FormatBar";
import { NoteSurface } from "./NoteSurface";

/** A note that fills the page, under its formatting bar. */
export function FullScreenNote({ date }) {
  const { colors } = useAppearance();
  const { margin } = usePageWidths();
  const { bar, surface, insertPrompt } = useNoteTools(date, { startsFocused: true });

  return (
    <View style={[styles.fill, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <Card style={[styles.bar, { marginHorizontal: margin }]}>
        <FormatBar {...bar} style={styles.spread}>
          <PromptButton onPick={insertPrompt} />
        </FormatBar>
      </Card>
      <NoteSurface {...surface} ground={colors.page} sidePadding={margin + space.xs} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, gap: space.xs },
  bar: { borderRadius: radius.lg, padding: 2 },
  spread: { justifyContent: "space-around" },
});
