import ImageOff from "lucide-react-native/icons/image-off";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { usePorts } from "../../context/journal";
import { space } from "../../design";
import { photoPathOf } from "../../domain/photos/paths";
import { Icon, Text } from "../ui";

/** Fills its parent with a photo. If the file is not here it shows a sign, in words when `full`. */
export function PhotoImage({ photo, full }) {
  const { Image, files } = usePorts();
  const [failedPhoto, setFailedPhoto] = useState(null);

  if (photo.missing || failedPhoto === photo) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.absent]}>
        <Icon glyph={ImageOff} size={full ? 40 : 20} tone="muted" />
        {full && (
          <Text tone="second" centered>
            This photo is not on this phone.
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      accessibilityLabel=""
      source={{ uri: files.documentUri(photoPathOf(photo.id)) }}
      recyclingKey={photo.id}
      // The disk cache would keep a copy after the photo is removed.
      cachePolicy={full ? "none" : "memory"}
      allowDownscaling={!full}
      enforceEarlyResizing={!full}
      contentFit={full ? "contain" : "cover"}
      draggable={false}
      onError={() => setFailedPhoto(photo)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  absent: { alignItems: "center", gap: space.md, justifyContent: "center" },
});
