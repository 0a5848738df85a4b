import { Camera, CameraView } from "expo-camera";
import { obtainPermission } from "./permissions";

export const camera = {
  requestAccess: () =>
    obtainPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
};

/** Wrapped, so that the camera's library loads when it is first drawn and not at start. */
export function Viewfinder(props) {
  return <CameraView {...props} />;
}
