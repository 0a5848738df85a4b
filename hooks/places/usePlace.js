import { locationsQuery } from "../../storage/locations";
import { useLiveQuery } from "../useLiveQuery";

export const usePlace = (locationId) =>
  useLiveQuery(locationsQuery)?.find(({ id }) => id === locationId);
