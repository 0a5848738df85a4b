import { Suspense, lazy } from "react";
import { StyleSheet, View, useWindowDimensions } from "react-native";

const DevPanel = lazy(() => import("./DevPanel"));

// Narrower than this, a window is a phone or a tablet, and the app fills it.
const DESK_WIDTH = 900;

export function DevFrame({ children }) {
  const isDesk = useWindowDimensions().width >= DESK_WIDTH;
  return (
    <View style={[styles.fill, isDesk && styles.desk]}>
      <View style={isDesk ? styles.phone : styles.fill}>{children}</View>
      <Suspense>{isDesk && <DevPanel />}</Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  desk: {
    alignItems: "center",
    backgroundColor: "#3A3A3E",
    flexDirection: "row",
    gap: 40,
    justifyContent: "center",
    padding: 16,
  },
  phone: {
    borderColor: "#000000",
    borderRadius: 36,
    borderWidth: 8,
    height: 860,
    maxHeight: "100%",
    overflow: "hidden",
    width: 406,
  },
});
