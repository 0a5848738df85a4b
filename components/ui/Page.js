import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles, usePageWidths } from "../../context/appearance";
import { space } from "../../design";

/**
 * A screen: a `header` that stays, a column that scrolls, and a `footer` that stays above the
 * keyboard. With `scrolls={false}` the children fill the room, as a FlashList must.
 */
export function Page({ header, footer, scrolls = true, scrollRef, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const column = useColumnPadding();
  const sides = { paddingHorizontal: column.paddingHorizontal };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {header && <View style={[styles.header, sides]}>{header}</View>}
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          contentContainerStyle={[styles.column, column]}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, sides, { paddingBottom: insets.bottom + space.base }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

/** The padding that centres the page's column, for a list that scrolls by itself. */
export function useColumnPadding() {
  const { margin } = usePageWidths();
  return { paddingHorizontal: margin, paddingBottom: useSafeAreaInsets().bottom + space.xl };
}

const useStyles = themedStyles(({ colors }) => ({
  page: { backgroundColor: colors.page, flex: 1 },
  header: { gap: space.md, paddingBottom: space.md, paddingTop: space.base },
  column: { flexGrow: 1, gap: space.md },
  fill: { flex: 1 },
  footer: { gap: space.md, paddingTop: space.md },
}));
