import { useMemo } from "react";
import { ratingsIn } from "../domain/stats/ratings";
import { outlineQuery } from "../storage/outline";
import { useLiveQuery } from "./useLiveQuery";

/** A map from day number to rating, for a range or else the whole journal. Undefined until read. */
export function useRatings({ from, to } = {}) {
  const ratings = useLiveQuery(outlineQuery)?.ratings;
  return useMemo(
    () => (ratings && from !== undefined ? ratingsIn(ratings, { from, to }) : ratings),
    [ratings, from, to],
  );
}
