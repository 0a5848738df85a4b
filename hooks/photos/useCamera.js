import { useEffect, useRef, useState } from "react";
import { usePorts } from "../../context/journal";
import { useLock } from "../../context/lock";
import { warn } from "../../context/toasts";
import { wallClockAt } from "../../domain/zones";
import { useAddPhotos } from "./useAddPhotos";
import { useClose } from "../useClose";
import { useOneAtATime } from "../useOneAtATime";

/** `state` is "asking", "denied", "starting", "broken", "ready" or "saving". */
export function useCamera(date) {
  const { camera, clock, haptics } = usePorts();
  const close = useClose();
  const isLocked = useLock("isLocked");
  const { add } = useAddPhotos(date);
  const alone = useOneAtATime();
  const viewfinder = useRef(null);
  const [state, setState] = useState("asking");
  const [isFront, setIsFront] = useState(false);
  const [hasFlash, setHasFlash] = useState(false);

  useEffect(() => {
    camera.requestAccess().then((granted) => setState(granted ? "starting" : "denied"));
  }, [camera]);

  async function shoot() {
    setState("saving");
    haptics.tap();
    const now = wallClockAt(clock.now(), clock.timeZone());
    const isAdded = await viewfinder.current.takePictureAsync().then(
      ({ uri }) => add([{ uri, name: "that photo", takenAt: `${now.date}T${now.time}:00` }]),
      () => warn("The photo could not be taken. Try again."),
    );
    if (isAdded) close();
    else setState("ready");
  }

  return {
    state,
    hasFlash,
    isOn: state !== "asking" && !isLocked,
    viewfinderProps: {
      ref: viewfinder,
      facing: isFront ? "front" : "back",
      flash: hasFlash ? "on" : "off",
      onCameraReady: () => setState("ready"),
      onMountError: () => setState("broken"),
    },
    flip: () => setIsFront(!isFront),
    toggleFlash: () => setHasFlash(!hasFlash),
    shoot: () => alone(shoot),
  };
}
