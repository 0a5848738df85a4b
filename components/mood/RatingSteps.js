import { memo } from "react";
import { View } from "react-native";
import { MOODS, spokenRating } from "../../constants/moods";
import { themedStyles } from "../../context/appearance";
import { usePorts } from "../../context/journal";
import { font, radius } from "../../design";
import { Text, Touchable } from "../ui";

const LINES = [MOODS.slice(0, 5), MOODS.slice(5)];

/** The ten steps. Keep `onRate` the same between renders, and a tap redraws only two of them. */
export function RatingSteps({ rating, onRate }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Mood" style={styles.steps}>
      {LINES.map((line) => (
        <View key={line[0].rating} style={styles.line}>
          {line.map((mood) => (
            <Step key={mood.rating} mood={mood} isChosen={mood.rating === rating} onRate={onRate} />
          ))}
        </View>
      ))}
    </View>
  );
}

const Step = memo(function Step({ mood, isChosen, onRate }) {
  const styles = useStyles();
  const { haptics } = usePorts();

  function choose() {
    haptics.tap();
    onRate(mood.rating);
  }

  return (
    <Touchable
      role="radio"
      label={spokenRating(mood.rating)}
      aria-checked={isChosen}
      onPress={choose}
      style={[styles.step, isChosen && { backgroundColor: mood.color }]}
    >
      <Text variant="card" style={isChosen && [styles.chosen, { color: mood.ink }]}>
        {mood.rating}
      </Text>
      {!isChosen && <View style={[styles.hue, { backgroundColor: mood.color }]} />}
    </Touchable>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  steps: { gap: 6 },
  line: { flexDirection: "row", gap: 6 },
  step: {
    alignItems: "center",
    backgroundColor: colors.well,
    borderRadius: radius.md,
    flex: 1,
    gap: 2,
    justifyContent: "center",
    minHeight: 50,
    paddingVertical: 6,
  },
  chosen: { fontFamily: font.bold, fontSize: 20, lineHeight: 26 },
  hue: { borderRadius: radius.pill, height: 5, width: 26 },
}));
