import { Suspense, lazy } from "react";
import { View } from "react-native";
import { useAppearance } from "../../context/appearance";
import { placeName } from "../../domain/places/place";

// The tiles come with the drawing, and so are loaded when a map is first shown.
const MapDrawing = lazy(() => import("./MapDrawing"));

/** A place pinned in the middle of its region. It needs no network. */
export function MapView({ place, width, height }) {
  const backgroundColor = useAppearance().colors.well;
  return (
    <View
      accessible
      role="img"
      aria-label={`Map with a pin on ${placeName(place)}`}
      style={{ backgroundColor, height, width }}
    >
      <Suspense>
        <MapDrawing lat={place.lat} lng={place.lng} width={width} height={height} />
      </Suspense>
    </View>
  );
}
