import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

const HOLD_MS = 220;

/**
 * One touch surface over a drawing, spoken as `label`. A sideways drag, or a hold and then any
 * drag, calls `onScrub({ x, y })`; the page still scrolls. Inside something that scrolls sideways,
 * `holdOnly` leaves that drag to it.
 */
export function ScrubArea({ label, holdOnly, onScrub, onTap = onScrub, style, children }) {
  const drag = () => Gesture.Pan().runOnJS(true).onStart(onScrub).onUpdate(onScrub);
  const gesture = Gesture.Race(
    drag().enabled(!holdOnly).activeOffsetX([-6, 6]).failOffsetY([-12, 12]),
    drag().activateAfterLongPress(HOLD_MS),
    Gesture.Tap().runOnJS(true).maxDistance(10).onStart(onTap),
  );
  return (
    <GestureDetector gesture={gesture} touchAction={holdOnly ? "manipulation" : "pan-y"}>
      <View accessible role="img" aria-label={label} collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
