import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { clamp, useAnimatedStyle, withTiming } from "react-native-reanimated";
import { usePorts } from "../../context/journal";
import { motion, space } from "../../design";
import { HabitLabel } from "../habits";
import { Card, RoundButton } from "../ui";

const MAKING_ROOM = { duration: motion.quick };

/** `drag` is shared by all rows: null, or `{ from, to, distance }` while one of them is held. */
export function MovableHabit({ habit, index, lastIndex, drag, onMove }) {
  const { haptics } = usePorts();
  // Names keep to one line, so every row is as high as this one.
  const [pitch, setPitch] = useState(0);

  const shifted = useAnimatedStyle(() => {
    const held = drag.get();
    if (held === null) return { zIndex: 0, transform: [{ translateY: 0 }] };
    if (held.from === index) return { zIndex: 1, transform: [{ translateY: held.distance }] };
    const places =
      Number(index >= held.to && index < held.from) - Number(index <= held.to && index > held.from);
    return { zIndex: 0, transform: [{ translateY: withTiming(places * pitch, MAKING_ROOM) }] };
  });

  const placeAt = (distance) => clamp(index + Math.round(distance / pitch), 0, lastIndex);
  const hold = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(motion.calm)
    .onStart(haptics.tap)
    .onUpdate(({ translationY }) =>
      drag.set({ from: index, to: placeAt(translationY), distance: translationY }),
    )
    .onEnd(({ translationY }, wasReleased) => {
      if (wasReleased) onMove(index, placeAt(translationY));
      drag.set(null);
    });

  return (
    <Animated.View style={shifted}>
      <Card
        style={styles.card}
        onLayout={({ nativeEvent }) => setPitch(nativeEvent.layout.height + space.md)}
      >
        <GestureDetector gesture={hold} touchAction="pan-y">
          <View collapsable={false} style={styles.habit}>
            <HabitLabel habit={habit} lines={1} />
          </View>
        </GestureDetector>
        <RoundButton
          bare
          icon={ArrowUp}
          label={`Move ${habit.name} up`}
          disabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <RoundButton
          bare
          icon={ArrowDown}
          label={`Move ${habit.name} down`}
          disabled={index === lastIndex}
          onPress={() => onMove(index, index + 1)}
        />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: 0, padding: 0, paddingRight: space.sm },
  habit: { flex: 1, padding: space.md },
});
