import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { removePhoto } from "../../actions/photos";
import { confirm } from "../../context/overlays";
import { albumQuery } from "../../storage/photos";
import { useClose } from "../useClose";
import { useLastRead } from "../useLastRead";
import { useLiveQuery } from "../useLiveQuery";
import { usePerform } from "../usePerform";

/** Every photo, and the `index` of the one in view, which starts as the route's. */
export function usePhotoViewer() {
  const perform = usePerform();
  const close = useClose();
  const photos = useLiveQuery(albumQuery);
  const [shownId, setShownId] = useState(useLocalSearchParams().id);
  const galleryRef = useRef(null);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const index = photos?.findIndex(({ id }) => id === shownId);
  const photo = photos?.[index];
  const show = (next) => setShownId(photos[next].id);

  // The view closes with its photo, whether that was removed here or over on its day.
  const wasShown = useLastRead(photo) !== undefined;
  const isGone = wasShown && index === -1;
  useFocusEffect(useCallback(() => void (isGone && close()), [isGone, close]));

  return {
    stage: { galleryRef, photos, index, isEnlarged, onIndexChange: show },
    photo,
    isUnknown: index === -1 && !wasShown,
    toggleZoom: () => setIsEnlarged(!isEnlarged),
    step(by) {
      setIsEnlarged(false);
      show(index + by);
      galleryRef.current?.setIndex(index + by);
    },
    async remove() {
      const where =
        photo.backupState === "uploaded" ? "your journal and its backup" : "your journal";
      const agreed = await confirm({
        title: "Remove this photo?",
        message: `It will be gone from ${where} for good. Your phone’s library is not touched.`,
        action: "Remove",
        danger: true,
      });
      if (agreed) await perform(removePhoto, photo);
    },
  };
}
