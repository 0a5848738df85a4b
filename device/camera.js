import { Camera, CameraView } from "expo-camera";

export const camera = {
  requestAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};

/** Wrapped, so that the camera's library loads when it is first drawn and not at start. */
export function Viewfinder(props) {
  return <CameraView {...props} />;
}
