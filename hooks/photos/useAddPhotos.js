import { router } from "expo-router";
import { useState } from "react";
import { addPhotos } from "../../actions/photos";
import { pickPictures } from "../../actions/photoUpkeep";
import { useJournal } from "../../context/journal";
import { confirm } from "../../context/overlays";
import { warn } from "../../context/toasts";
import { leftOutText } from "../../domain/photos/words";
import { useOneAtATime } from "../useOneAtATime";
import { usePerform } from "../usePerform";

/** Adding photos to a day. `progress` is `{ done, total, stop }` while some are on their way in. */
export function useAddPhotos(date) {
  const journal = useJournal();
  const { camera, photoLibrary, systemSettings } = journal.ports;
  const perform = usePerform();
  const alone = useOneAtATime();
  const [progress, setProgress] = useState(null);

  async function mayUse(source, what) {
    if (await source.requestAccess()) return true;
    const agreed = await confirm({
      title: `Allow access to your ${what}`,
      message: "You can turn it on in your phone’s settings. Your entry is kept as it is.",
      action: "Open settings",
      dismissal: "Not now",
    });
    if (agreed) systemSettings.open();
    return false;
  }

  async function add(pictures) {
    const stopping = new AbortController();
    const { ok, value: leftOut } = await perform(addPhotos, date, pictures, {
      signal: stopping.signal,
      onProgress: (done) =>
        setProgress({ done, total: pictures.length, stop: () => stopping.abort() }),
    });
    setProgress(null);
    if (leftOut?.length > 0) warn(leftOutText(leftOut));
    return ok;
  }

  return {
    progress,
    add,
    openCamera: () =>
      alone(async () => {
        if (await mayUse(camera, "camera")) router.navigate(`/camera/${date}`);
      }),
    openLibrary: () =>
      alone(async () => {
        if (!(await mayUse(photoLibrary, "photos"))) return;
        await pickPictures(journal, date).then(add, () =>
          warn("Those photos could not be fetched. Your phone may be offline or out of space."),
        );
      }),
  };
}
