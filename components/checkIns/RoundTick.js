import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { themedStyles, useAppearance } from "../../context/appearance";
import { TARGET, radius } from "../../design";
import { Icon, Touchable } from "../ui";

const RING = { cx: TARGET / 2, cy: TARGET / 2, r: 18.5, fill: "none", strokeWidth: 3 };
const RING_LENGTH = 2 * Math.PI * RING.r;

/** The check-in: an empty circle, a ring that fills toward the target, or a tick. */
export function RoundTick({ label, standing: { look, count, target }, onPress }) {
  const styles = useStyles();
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
      {isCounting ? (
        <CountRing share={count / target} />
      ) : (
        // The tick waits unseen, so that the most frequent tap in the app has nothing to mount.
        <View style={[styles.circle, isSkipped && styles.skipped, isDone && styles.done]}>
          <View style={!isDone && styles.unseen}>
            <Icon glyph={Check} tone="onMain" />
          </View>
        </View>
      )}
      {isCounting && <Icon glyph={Plus} size={18} />}
      {isSkipped && <Icon glyph={SkipForward} size={16} tone="muted" />}
    </Touchable>
  );
}

function CountRing({ share }) {
  const { colors } = useAppearance();
  return (
    <Svg aria-hidden width={TARGET} height={TARGET} style={useStyles().ring}>
      <Circle {...RING} stroke={colors.well} />
      {share > 0 && (
        <Circle
          {...RING}
          stroke={colors.main}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * share, RING_LENGTH]}
        />
      )}
    </Svg>
  );
}

const CENTRED = { alignItems: "center", borderRadius: radius.pill, justifyContent: "center" };

const useStyles = themedStyles(({ colors }) => ({
  tick: { ...CENTRED, height: TARGET, width: TARGET },
  circle: {
    ...CENTRED,
    borderColor: colors.edge,
    borderWidth: 1.5,
    inset: 2,
    position: "absolute",
  },
  skipped: { borderStyle: "dashed" },
  done: { backgroundColor: colors.main, borderColor: colors.main },
  unseen: { opacity: 0 },
  ring: { position: "absolute", transform: [{ rotate: "-90deg" }] },
}));
