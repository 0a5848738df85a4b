import { useCallback, useMemo, useState } from "react";
import { useToday } from "../context/journal";
import { withChanges } from "../domain/search/filters";
import { describeFilters } from "../domain/search/words";
import { filterChoicesQuery, searchQuery } from "../storage/search";
import { useCalendarWords } from "./useCalendarWords";
import { useLastRead } from "./useLastRead";
import { useLiveQuery } from "./useLiveQuery";

const PAGE = 8;

/**
 * A search that starts from a link's filters. `results` stay as they were until the next are read,
 * and hold previews only around the row that `lookAt` was last given. `active` names their filters.
 */
export function useSearch(linkedFilters) {
  const [filters, setFilters] = useState(linkedFilters);
  const [page, setPage] = useState(0);
  const { formats, weekStart } = useCalendarWords();
  const today = useToday();
  const rows = { start: Math.max(0, page - 2) * PAGE, end: (page + 3) * PAGE };
  const choices = useLiveQuery(filterChoicesQuery);
  // The space after a word asks nothing new.
  const asked = { ...filters, text: filters.text.trim() };
  const results = useLastRead(useLiveQuery(searchQuery(asked, { today, weekStart }, rows)));

  return {
    filters,
    choices,
    results,
    active: useMemo(
      () => choices && results && describeFilters(results.filters, { ...choices, formats, today }),
      [choices, results, formats, today],
    ),
    change: useCallback((changes) => {
      setFilters((current) => withChanges(current, changes));
      setPage(0);
    }, []),
    lookAt: useCallback((index) => setPage(Math.floor(index / PAGE)), []),
  };
}
