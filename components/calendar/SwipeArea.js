import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { motion, space } from "../../design";

const FAR_ENOUGH = 40;
const GIVE = 0.3;

/** A column that turns like a page: `onStep` gets 1 for a swipe to the left, and -1 to the right. */
export function SwipeArea({ onStep, style, children }) {
  const offset = useSharedValue(0);
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  function letGo({ translationX }, wasReleased) {
    if (wasReleased && Math.abs(translationX) > FAR_ENOUGH) {
      onStep(-Math.sign(translationX));
      // The new period comes in from the other side.
      offset.set(-translationX * GIVE);
    }
    offset.set(withTiming(0, { duration: motion.calm }));
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => offset.set(translationX * GIVE))
    .onEnd(letGo);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <Animated.View style={[styles.column, style, following]}>{children}</Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, gap: space.md },
});
