import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { obtainPermission } from "./permissions";

export const position = {
  requestAccess: () =>
    obtainPermission(getForegroundPermissionsAsync, requestForegroundPermissionsAsync),
  /** May never settle. High accuracy uses satellites, and so works with no network. */
  async fix() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
