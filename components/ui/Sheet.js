import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles, useIsCrowded } from "../../context/appearance";
import { motion, radius, space } from "../../design";
import { Button } from "./Button";
import { Overlay, OverlayTitle } from "./Overlay";
import { useColumnPadding } from "./Page";
import { Text } from "./Text";

const SLIDE = { duration: motion.calm };
const FULL_HEIGHT = ["100%"];

/**
 * Slides up while mounted, as high as its content. One with a text box should be `tall`, so that
 * the box stays above the keyboard and the sheet keeps its height as a list is filtered.
 */
export function Sheet({ title, subtitle, tall, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = useColumnPadding();
  const isCrowded = useIsCrowded();
  const sheet = useRef(null);
  const index = useSharedValue(-1);
  const fading = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));
  // Until it has begun to rise, the sheet has no height and cannot slide anywhere.
  const slideAway = () => (index.get() > -1 ? sheet.current.forceClose() : onClose());

  return (
    <Overlay label={title} onClose={slideAway}>
      <Animated.View style={[styles.scrim, fading]}>
        <Pressable aria-hidden tabIndex={-1} onPress={slideAway} style={StyleSheet.absoluteFill} />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={index}
        animationConfigs={SLIDE}
        backgroundComponent={Ground}
        handleComponent={Grip}
        enableDynamicSizing={!tall}
        enablePanDownToClose
        keyboardBehavior={tall ? "extend" : "interactive"}
        keyboardBlurBehavior="restore"
        snapPoints={tall ? FULL_HEIGHT : undefined}
        topInset={insets.top + space.huge}
        onClose={onClose}
      >
        <BottomSheetScrollView
          contentContainerStyle={[styles.content, column]}
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={[0]}
        >
          <View>
            <View style={[styles.header, isCrowded && styles.stacked]}>
              <View style={isCrowded ? styles.titlesUnder : styles.titles}>
                <OverlayTitle>{title}</OverlayTitle>
                {subtitle && (
                  <Text variant="caption" tone="muted">
                    {subtitle}
                  </Text>
                )}
              </View>
              <Button kind="second" shape="pill" title="Done" onPress={slideAway} />
            </View>
          </View>
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </Overlay>
  );
}

// The library's own ground and grip are spoken as sliders that do nothing.
function Ground({ style }) {
  return <View style={[style, useStyles().ground]} />;
}

function Grip() {
  return <View style={useStyles().grip} />;
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim, flex: 1 },
  ground: {
    backgroundColor: colors.page,
    borderColor: colors.well,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
  },
  grip: {
    alignSelf: "center",
    backgroundColor: colors.edge,
    borderRadius: radius.pill,
    height: 4,
    marginVertical: space.sm,
    width: 36,
  },
  content: { gap: space.md },
  header: {
    alignItems: "center",
    backgroundColor: colors.page,
    flexDirection: "row",
    gap: space.md,
    paddingBottom: space.xs,
  },
  titles: { flex: 1 },
  stacked: { alignItems: "flex-end", flexDirection: "column-reverse", gap: 0 },
  titlesUnder: { alignSelf: "stretch" },
}));
