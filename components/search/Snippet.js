import { Text } from "react-native";
import { themedStyles } from "../../context/appearance";
import { faded, font } from "../../design";
import { wordsOf } from "../../domain/search/filters";
import { snippetOf } from "../../domain/search/snippet";

/** A stretch of a note with its matches marked, to go inside a Text. */
export function Snippet({ noteText, typed }) {
  const styles = useStyles();
  return snippetOf(noteText, wordsOf(typed)).map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

// Blue, since a highlighter's yellow would read as a mood.
const useStyles = themedStyles(({ colors }) => ({
  match: {
    backgroundColor: faded(colors.systemAccent, 0.25),
    color: colors.text,
    fontFamily: font.semibold,
  },
}));
