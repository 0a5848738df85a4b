import { useRef } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { themedStyles } from "../../context/appearance";
import { radius, space } from "../../design";
import { PIN_LENGTH } from "../../domain/lock";
import { useKeyboardRise } from "../../hooks/useKeyboardRise";

/**
 * A dot for each digit, over an unseen text box. The box lets a real keyboard type the PIN. With
 * `holdsKeyboard` it takes the keyboard back from any screen under the lock.
 */
export function PinDots({ digits, filled, isRefused, holdsKeyboard, onChange }) {
  const styles = useStyles();
  const box = useRef(null);

  useKeyboardRise(() => holdsKeyboard && box.current.focus());

  return (
    <View>
      <TextInput
        ref={box}
        aria-label="PIN"
        autoComplete="off"
        autoFocus
        contextMenuHidden
        inputMode="numeric"
        maxLength={PIN_LENGTH}
        secureTextEntry
        showSoftInputOnFocus={false}
        style={[StyleSheet.absoluteFill, styles.box]}
        value={digits}
        onChangeText={onChange}
      />
      <View
        accessible
        role="img"
        aria-label={`${filled} of ${PIN_LENGTH} digits typed`}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[styles.dot, index < filled && styles.filled, isRefused && styles.refused]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  box: { opacity: 0 },
  dots: { flexDirection: "row", gap: space.lg, paddingVertical: space.base },
  dot: {
    borderColor: colors.edge,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    height: 14,
    width: 14,
  },
  filled: { backgroundColor: colors.text, borderColor: colors.text },
  refused: { borderColor: colors.danger },
}));
