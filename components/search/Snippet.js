import { createContext, use } from "react";
import { Text } from "react-native";
import { themedStyles } from "../../context/appearance";
import { faded, font } from "../../design";
import { wordsOf } from "../../domain/search/filters";
import { snippetOf } from "../../domain/search/snippet";

/** What was typed. It goes past the cards, so that a key redraws only their marks. */
export const SoughtText = createContext("");

/** A stretch of a note with its matches marked, to go inside a Text. */
export function Snippet({ noteText }) {
  const styles = useStyles();
  return snippetOf(noteText, wordsOf(use(SoughtText))).map(({ text, isMatch }, index) =>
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
