import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { StyleSheet } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useAppearance } from "../../context/appearance";
import { TARGET, radius } from "../../design";
import { Icon, Touchable } from "../ui";

const RING = { cx: TARGET / 2, cy: TARGET / 2, r: 18.5, fill: "none", strokeWidth: 3 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** The check-in: an empty circle, a ring that fills toward the target, or a tick. */
export function RoundTick({ label, standing: { look, count, target }, onPress }) {
  const { colors } = useAppearance();
  const isDone = look === "done";
  const isSkipped = look === "skipped";
  const isCounting = target > 1 && !isDone && !isSkipped;

  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isDone}
      onPress={onPress}
      style={styles.tick}
    >
      <Svg width={TARGET} height={TARGET} style={[StyleSheet.absoluteFill, styles.fromTheTop]}>
        {isDone && <Circle {...RING} r={20} fill={colors.main} />}
        {isCounting && <Circle {...RING} stroke={colors.well} />}
        {isCounting && count > 0 && (
          <Circle
            {...RING}
            stroke={colors.main}
            strokeLinecap="round"
            strokeDasharray={[(RING_LENGTH * count) / target, RING_LENGTH]}
          />
        )}
        {!isDone && !isCounting && (
          <Circle
            {...RING}
            r={19.3}
            stroke={colors.edge}
            strokeWidth={1.4}
            strokeDasharray={isSkipped ? [3, 4] : undefined}
          />
        )}
      </Svg>
      {isDone && <Icon glyph={Check} tone="onMain" />}
      {isCounting && <Icon glyph={Plus} size={18} />}
      {isSkipped && <Icon glyph={SkipForward} size={16} tone="muted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tick: {
    alignItems: "center",
    borderRadius: radius.pill,
    height: TARGET,
    justifyContent: "center",
    width: TARGET,
  },
  fromTheTop: { transform: [{ rotate: "-90deg" }], zIndex: -1 },
});
