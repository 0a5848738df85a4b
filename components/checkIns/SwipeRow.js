import Check from "lucide-react-native/icons/check";
import Undo from "lucide-react-native/icons/undo-2";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { themedStyles } from "../../context/appearance";
import { motion, space } from "../../design";
import { Icon } from "../ui";

const FAR_ENOUGH = 56;
const FARTHEST = 88;

/** A card's row that acts when pulled to the right or the left. A side with no handler is stiff. */
export function SwipeRow({ onRight, onLeft, children }) {
  const styles = useStyles();
  // What lies under the row is drawn only once it has been uncovered.
  const [wasPulled, setWasPulled] = useState(false);
  const pull = useSharedValue(0);
  const pulled = useAnimatedStyle(() => ({ transform: [{ translateX: pull.get() }] }));

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-14, 14])
    .failOffsetY([-12, 12])
    .onStart(() => setWasPulled(true))
    .onUpdate(({ translationX }) =>
      pull.set(clamp(translationX, onLeft ? -FARTHEST : 0, onRight ? FARTHEST : 0)),
    )
    .onEnd(({ translationX }, wasReleased) => {
      pull.set(withTiming(0, { duration: motion.quick }));
      if (wasReleased && translationX > FAR_ENOUGH) onRight?.();
      if (wasReleased && translationX < -FAR_ENOUGH) onLeft?.();
    });

  return (
    <View style={styles.slot}>
      {wasPulled && (
        <View style={[StyleSheet.absoluteFill, styles.under]}>
          <Icon glyph={Check} />
          <Icon glyph={Undo} />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.row, pulled]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  slot: { marginRight: -2, overflow: "hidden" },
  under: {
    alignItems: "center",
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: space.base,
  },
  row: { alignItems: "center", backgroundColor: colors.card, flexDirection: "row" },
}));
