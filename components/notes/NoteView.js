import { useFonts } from "expo-font";
import { memo } from "react";
import { Text as Span, View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { ITALIC_FONT_FILES, font, space } from "../../design";
import { blocksOfNote } from "../../domain/notes/blocks";
import { Text } from "../ui";

/** A stored note, drawn natively. */
export const NoteView = memo(function NoteView({ html }) {
  return (
    <View style={useStyles().note}>
      {blocksOfNote(html).map((block, index) => (
        <Block key={index} {...block} isFirst={index === 0} />
      ))}
    </View>
  );
});

function Block({ kind, runs, isFirst }) {
  const styles = useStyles();
  if (runs.length === 0) return <View style={styles.emptyLine} />;

  const isHeading = kind === "heading";
  const words = runs.map((run, index) => <Run key={index} {...run} bold={run.bold || isHeading} />);
  if (isHeading) {
    const spacing = !isFirst && styles.laterHeading;
    return (
      <Text selectable variant="section" role="heading" aria-level={2} style={spacing}>
        {words}
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      {kind === "bullet" && (
        <Text aria-hidden variant="note" tone="second" style={styles.bullet}>
          •
        </Text>
      )}
      <Text selectable variant="note" tone="second" style={styles.words}>
        {words}
      </Text>
    </View>
  );
}

function Run({ text, bold, italic }) {
  const styles = useStyles();
  const words = italic ? <Italic text={text} bold={bold} /> : text;
  return bold ? <Span style={styles.bold}>{words}</Span> : words;
}

/** A phone slants no bundled font by itself. The faces load with the first words that need them. */
function Italic({ text, bold }) {
  const styles = useStyles();
  const [isLoaded] = useFonts(ITALIC_FONT_FILES);
  return <Span style={isLoaded && (bold ? styles.boldItalic : styles.italic)}>{text}</Span>;
}

const useStyles = themedStyles(({ colors }) => ({
  note: { gap: space.xs },
  emptyLine: { height: space.md },
  laterHeading: { marginTop: space.sm },
  line: { flexDirection: "row" },
  bullet: { paddingLeft: space.xs, paddingRight: space.sm },
  words: { flex: 1 },
  bold: { color: colors.text, fontFamily: font.semibold },
  italic: { fontFamily: font.italic },
  boldItalic: { fontFamily: font.semiboldItalic },
}));
