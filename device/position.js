import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";

export const position = {
  requestAccess: async () => (await requestForegroundPermissionsAsync()).granted,
  /** May never settle. High accuracy uses satellites, and so works with no network. */
  async fix() {
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
