import { useEffect, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { usePorts, useSetting } from "../../context/journal";
import { useLock } from "../../context/lock";
import { Mark, outOfReach } from "../ui";
import { LockScreen } from "./LockScreen";

/**
 * Mounts its children at the first unlocking. After that it only hides them, while the journal is
 * locked or in the app switcher, so that the person returns to their place and their text.
 */
export function LockGate({ children }) {
  const styles = useStyles();
  const { appSwitcher } = usePorts();
  const lockEnabled = useSetting("lockEnabled");
  const isLocked = useLock("isLocked");
  const lockings = useLock("lockings");
  const isHidden = (useLock("isAway") && lockEnabled) || isLocked;
  const [hasOpened, setHasOpened] = useState(!isLocked);
  if (!isLocked && !hasOpened) setHasOpened(true);

  useEffect(() => (lockEnabled ? appSwitcher.conceal() : undefined), [appSwitcher, lockEnabled]);

  return (
    <View style={styles.fill}>
      <View
        {...outOfReach(isHidden)}
        style={[styles.fill, isHidden && styles.hidden, isLocked && styles.locked]}
      >
        {hasOpened && children}
      </View>
      {isHidden && (
        <View style={[StyleSheet.absoluteFill, styles.cover, !isLocked && styles.centred]}>
          {isLocked ? <LockScreen key={lockings} /> : <Mark size={72} />}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  fill: { flex: 1 },
  hidden: { opacity: 0, visibility: "hidden" },
  // On Android only this keeps a real keyboard out. iOS would drop the native views for it.
  locked: { display: Platform.OS === "android" ? "none" : "flex" },
  cover: { backgroundColor: colors.page },
  centred: { alignItems: "center", justifyContent: "center" },
}));
