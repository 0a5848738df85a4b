import { useEffect, useState } from "react";
import { View } from "react-native";
import { useAppearance } from "../../context/appearance";
import { placeName } from "../../domain/places/place";
import { MapDrawing } from "./MapDrawing";

/** A place pinned in the middle of its region. The tiles are bundled, so it needs no network. */
export function MapView({ place, width, height }) {
  const backgroundColor = useAppearance().colors.well;
  const world = useWorld();
  return (
    <View
      accessible
      role="img"
      aria-label={`Map with a pin on ${placeName(place)}`}
      style={{ backgroundColor, height, width }}
    >
      {world && (
        <MapDrawing world={world} lat={place.lat} lng={place.lng} width={width} height={height} />
      )}
    </View>
  );
}

/** Every tile by its key, loaded when a map is first shown. A page can do without its map. */
function useWorld() {
  const [world, setWorld] = useState(null);
  useEffect(() => {
    import("../../assets/map/tiles.json").then((tiles) => setWorld(tiles.default)).catch(() => {});
  }, []);
  return world;
}
