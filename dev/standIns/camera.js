import { Image } from "expo-image";
import { useEffect, useImperativeHandle, useState } from "react";
import { controls } from "../controls";
import { paintLandscape } from "../samples/landscapes";
import { cacheBlob } from "./images";

export const camera = { requestAccess: async () => controls.getState().camera === "granted" };

/** Looks out on painted hills, which are never quite the same twice. */
export function Viewfinder({ ref, facing, onCameraReady, style }) {
  const [view, setView] = useState(null);

  useEffect(() => {
    paintLandscape(Math.random()).then((blob) => setView({ blob, uri: URL.createObjectURL(blob) }));
  }, [facing]);
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: await cacheBlob(view.blob) }),
  }));

  return <Image accessibilityLabel="" source={view?.uri} onLoad={onCameraReady} style={style} />;
}
