import { router, useLocalSearchParams, useNavigation } from "expo-router";
import Expand from "lucide-react-native/icons/maximize-2";
import { memo, useEffect, useRef } from "react";
import { useSafeAreaFrame } from "react-native-safe-area-context";
import { themedStyles, useAppearance } from "../../context/appearance";
import { space } from "../../design";
import { promptWithId } from "../../domain/notes/prompts";
import { useKeyboardRise } from "../../hooks/useKeyboardRise";
import { useNoteTools } from "../../hooks/notes/useNoteTools";
import { PromptButton } from "../prompts";
import { Card, RoundButton } from "../ui";
import { FormatBar } from "./FormatBar";
import { NoteSurface } from "./NoteSurface";
import { LEAST_HEIGHT } from "./pageStyle";

// What is left of a phone's height between the header, the formatting bar and the keyboard.
const SHARE_ABOVE_KEYBOARD = 0.33;

/** The Entry Editor's note. When its keyboard rises, it moves to the top of `scrollRef`. */
export const NoteCard = memo(function NoteCard({ date, scrollRef }) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const { height } = useSafeAreaFrame();
  const navigation = useNavigation();
  const { bar, surface, insertPrompt } = useNoteTools(date);
  const prompt = promptWithId(useLocalSearchParams().promptId);
  const top = useRef(0);
  const hasCaret = useRef(false);

  useEffect(() => {
    if (prompt) insertPrompt(prompt).then(() => navigation.setParams({ promptId: undefined }));
  }, [prompt, insertPrompt, navigation]);

  useKeyboardRise(() => hasCaret.current && scrollRef.current?.scrollTo({ y: top.current }));

  return (
    <Card style={styles.card} onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
      <FormatBar {...bar} style={styles.bar}>
        <PromptButton onPick={insertPrompt} />
        <RoundButton
          bare
          icon={Expand}
          label="Expand to full screen"
          onPress={() => router.navigate(`/note/${date}`)}
          style={styles.expand}
        />
      </FormatBar>
      <NoteSurface
        {...surface}
        ground={colors.card}
        sidePadding={space.base}
        tallest={Math.max(LEAST_HEIGHT, Math.round(height * SHARE_ABOVE_KEYBOARD))}
        onFocus={() => (hasCaret.current = true)}
        onBlur={() => (hasCaret.current = false)}
      />
    </Card>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 0, overflow: "hidden", padding: 0 },
  bar: { borderBottomColor: colors.well, borderBottomWidth: 1, padding: space.xs },
  expand: { marginLeft: "auto" },
}));
