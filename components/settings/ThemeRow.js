import { StyleSheet, View } from "react-native";
import { space } from "../../design";
import { ThemeSegments } from "./ThemeSegments";

export function ThemeRow() {
  return (
    <View style={styles.row}>
      <ThemeSegments />
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.base } });
