import { useNavigation } from "expo-router";
import { useMemo, useSyncExternalStore } from "react";
import { useJournal } from "../context/journal";

/**
 * The query's value, kept fresh while the screen is shown; undefined until it is first read.
 * A failed read throws to the screen's error page, so it can never pass for an empty journal.
 */
export function useLiveQuery(query) {
  const { queries } = useJournal();
  const navigation = useNavigation();
  const { subscribe, getState } = useMemo(
    () => whileFocused(queries.watch(query), navigation),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a query's key stands for all of it
    [queries, query.key, navigation],
  );
  const { value, error } = useSyncExternalStore(subscribe, getState);
  if (error) throw error;
  return value;
}

/** A hidden screen does no work: it hears nothing, and catches up when it is shown. */
function whileFocused(store, navigation) {
  function subscribe(listener) {
    let unsubscribe = null;
    function listen() {
      unsubscribe ??= store.subscribe(listener);
      listener();
    }
    function rest() {
      unsubscribe?.();
      unsubscribe = null;
    }
    if (navigation.isFocused()) listen();
    const stops = [
      navigation.addListener("focus", listen),
      navigation.addListener("blur", rest),
      rest,
    ];
    return () => stops.forEach((stop) => stop());
  }
  return { subscribe, getState: store.getState };
}
