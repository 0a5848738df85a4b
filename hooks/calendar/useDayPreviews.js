import { useCallback, useState } from "react";
import { dayPreviewsQuery } from "../../storage/dayPreviews";
import { useLastRead } from "../useLastRead";
import { useLiveQuery } from "../useLiveQuery";

const PAGE = 20;

/**
 * For a long list of dates, holds only the pages around the one in view. `previews` is a map by
 * date, undefined until it is first read. Tell `lookAt` the index of the first row in view.
 */
export function useDayPreviews(dates) {
  const [seenPage, setSeenPage] = useState(0);
  const page = Math.min(seenPage, Math.floor(dates.length / PAGE));
  const near = dates.slice(Math.max(0, page - 1) * PAGE, (page + 2) * PAGE);
  return {
    previews: useLastRead(useLiveQuery(dayPreviewsQuery(near))),
    lookAt: useCallback((index) => setSeenPage(Math.floor(index / PAGE)), []),
  };
}
