import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toaster, toast } from "sonner-native";
import { themedStyles, usePageWidths } from "../../context/appearance";
import { useLock } from "../../context/lock";
import { useNotice } from "../../context/toasts";
import { radius, space } from "../../design";
import { Button, Icon, Text } from "../ui";

const ABOVE_THE_TABS = 72;

const clearNotice = () => useNotice.setState({ notice: null });

/** Draws the latest notice. The toast library loads with the first one, and not at start. */
export function ToastHost() {
  const notice = useNotice((state) => state.notice);
  const isLocked = useLock("isLocked");
  // A notice belongs to the journal that raised it.
  useEffect(() => clearNotice, []);
  // Locking ends the last one. One that is raised under the lock waits, unspoken.
  useEffect(() => {
    if (isLocked) clearNotice();
  }, [isLocked]);
  return notice && !isLocked && <Toasts notice={notice} />;
}

function Toasts({ notice }) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const duration = notice.isWarning || notice.action ? 7000 : 3000;
    const id = toast.custom(<Toast {...notice} />, { duration, important: notice.isWarning });
    // iOS has no live regions.
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(notice.message);
    return () => toast.dismiss(id);
  }, [notice]);

  // A warning goes on top, where no keyboard hides it. A full-window overlay would beat the lock.
  return (
    <Toaster
      fullWindowOverlay={false}
      position={notice.isWarning ? "top-center" : "bottom-center"}
      offset={notice.isWarning ? insets.top + space.sm : insets.bottom + ABOVE_THE_TABS}
    />
  );
}

function Toast({ message, action, isWarning }) {
  const styles = useStyles();
  const { margin } = usePageWidths();

  function act() {
    toast.dismiss();
    action.onPress();
  }

  return (
    <View
      role={isWarning ? "alert" : "status"}
      style={[styles.toast, { marginHorizontal: margin }]}
    >
      <View style={styles.words}>
        {isWarning && <Icon glyph={CircleAlert} tone="onMain" />}
        <Text tone="onMain" style={styles.message}>
          {message}
        </Text>
      </View>
      {action && <Button title={action.label} onPress={act} style={styles.action} />}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  toast: {
    alignItems: "center",
    backgroundColor: colors.main,
    borderRadius: radius.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    paddingHorizontal: space.base,
  },
  // The button goes underneath when it would squeeze the words.
  words: {
    alignItems: "center",
    flexBasis: "62%",
    flexDirection: "row",
    flexGrow: 1,
    gap: space.md,
  },
  message: { flex: 1, paddingVertical: space.md },
  action: { marginRight: -space.md, paddingHorizontal: space.md },
}));
