import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { TARGET, space } from "../../design";
import { RoundButton } from "./RoundButton";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

// Any larger, and "Wednesday" breaks between the arrows of a small phone.
const LARGEST_SCALE = 1.6;

/**
 * A period between two arrows, spoken as "Previous day" and "Next day" for the `unit` "day".
 * `onStep` gets -1 or 1. With `onTitlePress` the title is a button.
 */
export function Pager({ title, unit, onStep, hasPrevious = true, hasNext = true, onTitlePress }) {
  const words = (
    <Text variant="section" centered maxFontSizeMultiplier={LARGEST_SCALE} aria-live="polite">
      {title}
    </Text>
  );
  return (
    <View style={styles.pager}>
      <RoundButton
        bare
        icon={ChevronLeft}
        label={`Previous ${unit}`}
        disabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      {onTitlePress ? (
        <Touchable
          accessibilityHint={`Choose another ${unit}`}
          onPress={onTitlePress}
          style={styles.title}
        >
          {words}
        </Touchable>
      ) : (
        <View style={styles.title}>{words}</View>
      )}
      <RoundButton
        bare
        icon={ChevronRight}
        label={`Next ${unit}`}
        disabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { alignItems: "center", flexDirection: "row", marginBottom: -space.xs },
  title: { flex: 1, justifyContent: "center", minHeight: TARGET },
});
