import { useLocalSearchParams } from "expo-router";
import { useLastRead } from "./useLastRead";

/**
 * The one of `records` that the route's id names: undefined until they are read, and null if there
 * is none. One that was just deleted stays, to be drawn while its page slides away.
 */
export function useRouteRecord(records) {
  const { id } = useLocalSearchParams();
  const record = useLastRead(records?.find((one) => one.id === id));
  return records && (record ?? null);
}
