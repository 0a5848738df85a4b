import { StyleSheet, View } from "react-native";
import { usePageWidths } from "../../context/appearance";
import { space } from "../../design";
import { Card } from "../ui";
import { MapView } from "./MapView";

const MAP_HEIGHT = 176;

/** A row under the place's map. A typed place has no map. */
export function MapCard({ place, children }) {
  const insideBorder = usePageWidths().columnWidth - 2;
  return (
    <Card style={styles.card}>
      {!place.manual && <MapView place={place} width={insideBorder} height={MAP_HEIGHT} />}
      <View style={styles.row}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, overflow: "hidden", padding: 0 },
  row: { paddingHorizontal: space.base },
});
