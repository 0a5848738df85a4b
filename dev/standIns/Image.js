import { Image as ExpoImage } from "expo-image";
import { useEffect, useEffectEvent, useState } from "react";
import { isStandInUri, readBlob } from "./files";

/** expo-image, able to show the stand-in's files. */
export function Image({ source, ...rest }) {
  const uri = source?.uri;
  const [loaded, setLoaded] = useState(null);
  const fail = useEffectEvent((error) => rest.onError?.({ error: error.message }));

  useEffect(() => {
    if (!isStandInUri(uri)) return;
    let isWanted = true;
    let url;
    readBlob(uri).then(
      (blob) => isWanted && setLoaded({ uri, url: (url = URL.createObjectURL(blob)) }),
      (error) => isWanted && fail(error),
    );
    return () => {
      isWanted = false;
      // The image may still be loading it.
      if (url) setTimeout(() => URL.revokeObjectURL(url), 5000);
    };
  }, [uri]);

  if (!isStandInUri(uri)) return <ExpoImage source={source} {...rest} />;
  return <ExpoImage source={loaded?.uri === uri ? { uri: loaded.url } : null} {...rest} />;
}
