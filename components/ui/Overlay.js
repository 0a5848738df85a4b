import { Portal } from "@gorhom/portal";
import { useEffect, useId } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { stackOverlay, useOverlays } from "../../context/overlays";
import { useBackButton } from "../../hooks/useBackButton";
import { useBorrowedFocus } from "../../hooks/useBorrowedFocus";
import { Text } from "./Text";

/**
 * Draws above every screen while it is mounted, but inside the tree and so under the lock.
 * Props reach the children a render late, so a text box must keep its value in a child's state.
 */
export function Overlay({ label, onClose, children }) {
  const id = useId();
  const isCovered = useOverlays(({ stack }) => stack.includes(id) && stack.at(-1) !== id);

  useEffect(() => {
    Keyboard.dismiss();
    return stackOverlay(id);
  }, [id]);
  useBackButton(onClose);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        aria-modal
        {...outOfReach(isCovered)}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}

/** An overlay's heading, where a screen reader and a keyboard begin. */
export function OverlayTitle({ children }) {
  return (
    <Text ref={useBorrowedFocus()} variant="section" role="heading" aria-level={2} tabIndex={-1}>
      {children}
    </Text>
  );
}

/** Props that keep a screen reader and a keyboard out of what lies under an overlay. */
export const outOfReach = (isCovered) => ({
  "aria-hidden": isCovered,
  inert: isCovered,
  collapsable: false,
});
