import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { space } from "../../design";
import { TOO_MANY_TRIES } from "../../domain/lock";
import { counted } from "../../domain/text";
import { usePinEntry } from "../../hooks/lock/usePinEntry";
import { Mark, Text } from "../ui";
import { Keypad } from "./Keypad";
import { PinDots } from "./PinDots";

/** Fills a page, and calls `onPin` on the last digit. A `note` or the children go under the keys. */
export function PinPad({
  isLockScreen,
  title,
  hint,
  note,
  secondsBlocked,
  cornerKey,
  onPin,
  children,
}) {
  const { digits, type, problem, filled } = usePinEntry(onPin);
  const isBlocked = secondsBlocked > 0;
  const warning = isBlocked ? TOO_MANY_TRIES : problem !== TOO_MANY_TRIES && problem;

  // A screen reader stays on the keys, and would miss what changes above them.
  useEffect(() => AccessibilityInfo.announceForAccessibility(warning || title), [warning, title]);

  return (
    <View style={styles.pad}>
      <View style={styles.words}>
        {isLockScreen && (
          <View style={styles.mark}>
            <Mark size={40} />
          </View>
        )}
        <Text variant="title" role="heading" aria-level={isLockScreen ? 1 : 2} centered>
          {title}
        </Text>
        <Text tone={warning ? "danger" : "second"} centered>
          {warning || hint}
        </Text>
        <View style={styles.progress}>
          {isBlocked ? (
            <Text variant="strong" role="timer" centered tabular>
              Try again in {counted(secondsBlocked, "second")}
            </Text>
          ) : (
            <PinDots
              holdsKeyboard={isLockScreen}
              digits={digits}
              filled={filled}
              isRefused={Boolean(warning)}
              onChange={type}
            />
          )}
        </View>
      </View>
      <Keypad digits={digits} disabled={isBlocked} cornerKey={cornerKey} onChange={type} />
      <View style={styles.foot}>
        {note && (
          <Text variant="caption" tone="muted" centered>
            {note}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: "center", flexGrow: 1, gap: space.md, justifyContent: "center" },
  words: { alignItems: "center", flexGrow: 1, gap: space.xs, justifyContent: "center" },
  mark: { marginBottom: space.md, marginTop: space.base },
  progress: { justifyContent: "center", minHeight: space.huge },
  foot: { justifyContent: "center", maxWidth: 320, minHeight: 52 },
});
