import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../ui";

const MORE_AT_ONCE = 25;

/** The `first` few of the `items`, each drawn by the child function, and buttons for the rest. */
export function ShortList({ items, first, style, children }) {
  const [shown, setShown] = useState(first);
  // A button for one more row would take that row's room.
  const count = items.length === shown + 1 ? items.length : shown;
  const more = Math.min(MORE_AT_ONCE, items.length - count);
  return (
    <View style={style}>
      {items.slice(0, count).map(children)}
      {items.length > first + 1 && (
        <View style={styles.buttons}>
          {more > 0 && (
            <Button
              kind="quiet"
              title={`Show ${more} more`}
              onPress={() => setShown(count + more)}
            />
          )}
          {shown > first && (
            <Button kind="quiet" title="Show fewer" onPress={() => setShown(first)} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
