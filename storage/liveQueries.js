// A query is a plain description of a read:
//
//   key      names it; queries with one key share one result
//   tables   the tables it reads
//   range    optional: the days it reads, so that changes to other days leave it alone
//   read     (db) => value
//   reread   optional: (db, value, dates) => value, when only those dates changed
//   fleeting optional: forgotten once no one watches it, as a page of a long list should be
//
// A result is kept until a change touches it. Then it is read again if someone is watching, and
// otherwise forgotten. One with `reread` is cheap to keep fresh, and always is.
import { toDay } from "../domain/days";
import { isWithin } from "../domain/periods";
import { JournalClosed } from "./database";

const MOST_KEPT = 100;
const LOADING = { value: undefined, error: null };

export function createLiveQueries(database) {
  const results = new Map();
  database.onChange((change) => results.forEach((result) => result.notice(change)));

  function resultOf(query) {
    if (!results.has(query.key)) {
      forgetOldest();
      results.set(
        query.key,
        createResult(database, query, () => results.delete(query.key)),
      );
    }
    return results.get(query.key);
  }

  function forgetOldest() {
    for (const [key, result] of results) {
      if (results.size < MOST_KEPT) return;
      if (!result.isNeeded()) results.delete(key);
    }
  }

  return {
    /** Reads a query before any screen asks. A failure is kept for the screen that does. */
    async preload(query) {
      const unsubscribe = resultOf(query).subscribe(() => {});
      await database.read(unsubscribe);
    },
    /** A store of `{ value, error }` for one reader, which keeps its last value during a reload. */
    watch(query) {
      let shown = LOADING;
      return {
        subscribe: (listener) => resultOf(query).subscribe(listener),
        getState() {
          const state = resultOf(query).getState();
          if (state !== LOADING) shown = state;
          return shown;
        },
      };
    },
    /**
     * Shows `patch(value)` at once, until `write` settles and the stored value is back. A patch
     * may meet a value that already holds its change, so it must set and never add.
     */
    expect: (query, patch, write) => resultOf(query).expect(patch, write),
    /** Lets every failed read be tried again. */
    retry: () => results.forEach((result) => result.retry()),
  };
}

function createResult(database, query, forget) {
  const listeners = new Set();
  const patches = [];
  let stored = LOADING;
  let state = LOADING;
  let changedDates = new Set();
  let isQueued = false;
  let latestRead;

  const isNeeded = () => listeners.size > 0 || patches.length > 0 || Boolean(query.reread);
  const isAbandoned = () => query.fleeting && !isNeeded();

  function publish() {
    const isPatched = patches.length > 0 && stored.value !== undefined;
    const value = isPatched
      ? patches.reduce((all, patch) => patch(all), stored.value)
      : stored.value;
    if (value === state.value && stored.error === state.error) return;
    state = isPatched ? { value, error: null } : stored;
    listeners.forEach((listener) => listener());
  }

  function store(next) {
    stored = next;
    // While a patch shows, the stored value waits for its write to settle: one redraw, not two.
    if (patches.length === 0 || state.value === undefined) publish();
  }

  async function readNow(db) {
    if (isAbandoned()) return;
    const dates = changedDates;
    changedDates = new Set();
    isQueued = false;
    const canReread = query.reread && stored.value !== undefined && !dates.has(null);
    try {
      const value = await (canReread ? query.reread(db, stored.value, [...dates]) : query.read(db));
      store({ value, error: null });
    } catch (error) {
      store({ value: undefined, error });
    }
  }

  function refresh() {
    if (!isNeeded()) return store(LOADING);
    // A read that is still waiting its turn will see this change too.
    if (isQueued) return;
    isQueued = true;
    latestRead = database.read(readNow).catch((error) => {
      if (!(error instanceof JournalClosed)) throw error;
    });
  }

  return {
    isNeeded,
    getState: () => state,
    subscribe(listener) {
      listeners.add(listener);
      if (stored === LOADING && listeners.size === 1) refresh();
      return () => {
        listeners.delete(listener);
        if (isAbandoned()) forget();
      };
    },
    notice(change) {
      const touches = change.filter((touch) => concerns(query, touch));
      touches.forEach(({ date }) => changedDates.add(date));
      if (touches.length > 0) refresh();
    },
    async expect(patch, write) {
      patches.push(patch);
      publish();
      try {
        const outcome = await write;
        await latestRead;
        return outcome;
      } finally {
        patches.splice(patches.indexOf(patch), 1);
        publish();
      }
    },
    retry() {
      if (!stored.error) return;
      store(LOADING);
      refresh();
    },
  };
}

const concerns = ({ tables, range }, { table, date }) =>
  tables.includes(table) && (date === null || !range || isWithin(range, toDay(date)));
