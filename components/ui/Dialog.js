import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../context/appearance";
import { radius, space } from "../../design";
import { Button, ButtonPair } from "./Button";
import { Overlay, OverlayTitle } from "./Overlay";
import { Text } from "./Text";

/** A question in the middle of the screen, shown while mounted. `action` is a Button's props. */
export function Dialog({ title, message, action, dismissal = "Cancel", onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismiss = <Button kind="second" title={dismissal} onPress={onClose} />;

  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          style={StyleSheet.absoluteFill}
        />
        <View style={[styles.box, { marginVertical: insets.top + space.base }]}>
          <ScrollView
            bounces={false}
            contentContainerStyle={styles.content}
            keyboardShouldPersistTaps="handled"
          >
            <OverlayTitle>{title}</OverlayTitle>
            {message && (
              <Text tone="second" style={styles.message}>
                {message}
              </Text>
            )}
            {children}
            {action ? (
              <ButtonPair>
                {dismiss}
                <Button {...action} />
              </ButtonPair>
            ) : (
              dismiss
            )}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: {
    alignItems: "center",
    backgroundColor: colors.scrim,
    flex: 1,
    justifyContent: "center",
    paddingHorizontal: space.md,
  },
  box: {
    backgroundColor: colors.card,
    borderRadius: radius.xl,
    flexShrink: 1,
    maxWidth: 420,
    width: "100%",
  },
  content: { gap: space.base, padding: space.lg },
  message: { marginTop: -space.sm },
}));
