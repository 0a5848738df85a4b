import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gallery, ResumableZoom, fitContainer } from "react-native-zoom-toolkit";
import { space } from "../../design";
import { PhotoImage } from "./PhotoImage";

const ENLARGEMENT = 2.5;
const CLOSEST_ZOOM = 3;

/** Photos to swipe through, pinch and double-tap. `isEnlarged` shows the present one close up. */
export function PhotoStage({ galleryRef, label, photos, index, isEnlarged, onIndexChange }) {
  const [room, setRoom] = useState(null);
  // The gallery copies its data to the animation thread, so it gets the ids alone.
  const ids = useMemo(() => photos.map(({ id }) => id), [photos]);

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      style={styles.stage}
    >
      {room && isEnlarged && (
        <ResumableZoom maxScale={ENLARGEMENT}>
          <Fitted photo={photos[index]} room={room} scale={ENLARGEMENT} />
        </ResumableZoom>
      )}
      {room && !isEnlarged && (
        <Gallery
          // It keeps its own index, which would be wrong once photos come or go.
          key={photos.length}
          ref={galleryRef}
          data={ids}
          initialIndex={index}
          keyExtractor={(id) => id}
          renderItem={(_, at) => <Fitted photo={photos[at]} room={room} />}
          gap={space.base}
          maxScale={CLOSEST_ZOOM}
          windowSize={3}
          tapOnEdgeToItem={false}
          onIndexChange={onIndexChange}
        />
      )}
    </View>
  );
}

function Fitted({ photo, room, scale = 1 }) {
  const hasSize = photo.width > 0 && photo.height > 0;
  const { width, height } = hasSize ? fitContainer(photo.width / photo.height, room) : room;
  return (
    <View style={{ width: width * scale, height: height * scale }}>
      <PhotoImage full photo={photo} />
    </View>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, overflow: "hidden" } });
