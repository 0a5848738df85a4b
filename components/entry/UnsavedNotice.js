import CircleAlert from "lucide-react-native/icons/circle-alert";
import { themedStyles } from "../../context/appearance";
import { radius, space } from "../../design";
import { useTypedNote } from "../../hooks/notes/useTypedNote";
import { Card, Icon, Text } from "../ui";

// It stays above the note, and must leave room for it.
const LARGEST_SCALE = 1.3;

/** Shown for as long as the day's latest words could not be stored. */
export function UnsavedNotice({ date }) {
  const styles = useStyles();
  if (!useTypedNote(date, (note) => note.hasFailed)) return null;
  return (
    <Card role="alert" aria-live="assertive" style={styles.notice}>
      <Icon glyph={CircleAlert} tone="danger" />
      <Text variant="label" maxFontSizeMultiplier={LARGEST_SCALE} style={styles.words}>
        Your latest words are not saved yet. Your phone may be out of space. Leave Dayhue open, and
        it will keep trying.
      </Text>
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    alignItems: "center",
    borderColor: colors.danger,
    borderRadius: radius.lg,
    flexDirection: "row",
    paddingVertical: space.sm,
  },
  words: { flex: 1 },
}));
