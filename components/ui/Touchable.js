import { useRef } from "react";
import { Pressable, StyleSheet } from "react-native";
import { notePress } from "../../hooks/useBorrowedFocus";

/** Anything that can be pressed. Its spoken name is `label`, or else the words inside it. */
export function Touchable({ label, role = "button", disabled, onPress, style, ...rest }) {
  const view = useRef(null);

  function press() {
    notePress(view.current);
    onPress();
  }

  return (
    <Pressable
      ref={view}
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.35 },
});
