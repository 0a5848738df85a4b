import { Text } from "react-native";
import { themedStyles } from "../../context/appearance";
import { faded, font } from "../../design";

/** A snippet's parts, to go inside a Text, whose size they take. */
export function MarkedText({ parts }) {
  const styles = useStyles();
  return parts.map(({ text, isMatch }, index) =>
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
